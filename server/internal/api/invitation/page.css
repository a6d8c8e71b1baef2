:root {
  --background: #f6f9f7;
  --text: #111827;
  --text-muted: #5b6472;
  --primary: #047857;
  --on-primary: #ffffff;
  --primary-container: #d1fae5;
  --on-primary-container: #065f46;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b110d;
    --text: #f9fafb;
    --text-muted: #9ca3af;
    --primary: #34d399;
    --on-primary: #0b110d;
    --primary-container: #0b3b2d;
    --on-primary-container: #a7f3d0;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body,
main {
  display: grid;
  gap: 16px;
}

body {
  align-content: center;
  max-width: 430px;
  min-height: 100svh;
  margin: 0 auto;
  padding: 20px;
  background: var(--background);
  color: var(--text);
  font-family: system-ui, sans-serif;
  line-height: 1.45;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
}

strong {
  font-size: 1.25rem;
  font-weight: 800;
}

svg {
  display: block;
  width: 100%;
  height: auto;
}

h1 {
  font-size: 1.75rem;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.15;
}

p {
  color: var(--text-muted);
  font-size: 0.9375rem;
}

code {
  display: block;
  font-family: inherit;
  font-size: min(2rem, 8vw);
  font-weight: 800;
  letter-spacing: 0.14em;
  -webkit-user-select: all;
  user-select: all;
}

a {
  padding: 16px;
  border-radius: 999px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 700;
  outline-offset: 3px;
  text-align: center;
  text-decoration: none;
}

a:active {
  opacity: 0.8;
}

.icon {
  flex: 0 0 48px;
  overflow: hidden;
  border-radius: 12px;
}

.card {
  padding: 16px;
  border-radius: 24px;
  background: var(--primary-container);
  color: var(--on-primary-container);
  text-align: center;
}

.caption {
  font-size: 0.8125rem;
  font-weight: 500;
}

.hint {
  text-align: center;
}
