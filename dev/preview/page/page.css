:root {
  color-scheme: light dark;
  font:
    14px/1.45 'Inter Variable',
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
.device {
  width: 402px;
}
iframe {
  width: 390px;
  height: clamp(568px, 100vh - 144px, 844px);
  border: 6px solid light-dark(#111827, #374151);
  border-radius: 36px;
}
.controls {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 8px 12px;
  margin-top: 8px;
}
.controls label {
  display: flex;
  align-items: center;
  gap: 4px;
}
aside {
  width: 320px;
}
h1 {
  margin: 8px 0 4px;
  font-size: 24px;
  font-weight: 800;
}
h2 {
  margin: 20px 0 8px;
  font-size: 16px;
}
p {
  margin: 0;
  color: light-dark(#4b5563, #9ca3af);
}
code {
  font: inherit;
  font-weight: 700;
  user-select: all;
}
.entry {
  margin-bottom: 8px;
  padding: 10px 14px;
  border-radius: 16px;
  background: light-dark(#fff, #0b110d);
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
