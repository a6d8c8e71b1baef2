:root {
  --surface: light-dark(#fff, #0b110d);
  --muted: light-dark(#4b5563, #9ca3af);
  --primary: light-dark(#047857, #34d399);
  --primary-container: light-dark(#d1fae5, #0b3b2d);
  --on-primary-container: light-dark(#065f46, #a7f3d0);
  color: light-dark(#111827, #f9fafb);
  color-scheme: light dark;
  accent-color: var(--primary);
  font:
    13px/1.45 'Inter Variable',
    system-ui,
    sans-serif;
}
body {
  margin: 0;
  background: light-dark(#e4ebe6, #18201b);
}
main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 28px;
  padding: 16px;
}
button,
select {
  border: 0;
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}
button {
  padding: 6px 12px;
  border-radius: 999px;
  color: var(--on-primary-container);
  background: var(--primary-container);
}
button:hover {
  color: var(--surface);
  background: var(--primary);
}
select {
  field-sizing: content;
  color: inherit;
  background: var(--surface);
}

.device {
  width: 402px;
}
iframe {
  display: block;
  width: 390px;
  height: clamp(568px, 100vh - 154px, 844px);
  border: 6px solid light-dark(#111827, #374151);
  border-radius: 36px;
  background: var(--surface);
  box-shadow: 0 12px 32px rgb(0 0 0 / 16%);
}
.controls {
  display: grid;
  gap: 6px;
}
.controls > div {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 6px;
}
.controls strong {
  flex: 1;
  font-size: 15px;
}
.controls label {
  display: flex;
  align-items: center;
  gap: 4px;
}
.controls input {
  margin: 0;
}

aside {
  width: 320px;
}
h1 {
  display: flex;
  align-items: center;
  gap: 10px;
  margin: 4px 0 8px;
  font-size: 24px;
  font-weight: 800;
  letter-spacing: -0.5px;
}
h1 img {
  width: 40px;
  border-radius: 10px;
}
h2 {
  margin: 16px 4px 0;
  color: var(--on-primary-container);
  font-size: 12px;
  font-weight: 800;
  letter-spacing: 1px;
  text-transform: uppercase;
}
p {
  margin: 0;
  color: var(--muted);
}
code {
  font: inherit;
  font-weight: 700;
  user-select: all;
}
.card {
  margin-top: 8px;
  padding: 10px 14px;
  border-radius: 18px;
  background: var(--surface);
}
.buttons {
  display: grid;
  grid-auto-flow: column;
  gap: 8px;
  margin-top: 6px;
}
.email:first-of-type strong {
  color: var(--primary);
  font-size: 17px;
}

/* On a phone-sized window, the first simulated phone fills it. */
@media (max-width: 480px) {
  main {
    padding: 0 0 16px;
  }
  .device,
  iframe {
    width: 100%;
  }
  iframe {
    height: 100dvh;
    border: 0;
    border-radius: 0;
  }
}
