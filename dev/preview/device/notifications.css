.banners,
.tray {
  position: fixed;
  /* Above react-native-web's modals. */
  z-index: 10000;
  display: flex;
  flex-direction: column;
  gap: 8px;
  color-scheme: light dark;
}

/* A press beside a banner's text and buttons reaches the app's controls under it. */
.banners {
  inset: 8px 8px auto;
  pointer-events: none;
}
.banners .notification {
  animation: banner-entrance 240ms ease-out;
}
@keyframes banner-entrance {
  from {
    opacity: 0;
    transform: translateY(-60%);
  }
}

.tray {
  inset: 0;
  padding: 12px;
  overflow-y: auto;
  color: #fff;
  background: rgb(11 17 13 / 78%);
  backdrop-filter: blur(18px);
}
.tray header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding-left: 8px;
}
.tray p {
  text-align: center;
}

:is(.banners, .tray) button {
  border: 0;
  font-size: 14px;
  cursor: pointer;
  pointer-events: auto;
}
:is(.banners, .tray) button:active {
  opacity: 0.6;
}

.notification {
  display: grid;
  grid-template-columns: 40px minmax(0, 1fr) auto;
  gap: 10px 12px;
  padding: 14px;
  border-radius: 24px;
  color: light-dark(#4b5563, #c3cbc6);
  background: light-dark(#fff, #26322b);
  box-shadow: 0 8px 28px rgb(0 0 0 / 24%);
  font-size: 14px;
  font-variant-numeric: tabular-nums;
}
.notification img {
  width: 40px;
  height: 40px;
  border-radius: 11px;
}
.notification-text {
  display: grid;
  justify-self: start;
  padding: 0;
  color: inherit;
  background: none;
  line-height: 20px;
  text-align: left;
  overflow-wrap: anywhere;
}
.notification-text strong {
  color: light-dark(#111827, #f9fafb);
  font-size: 15px;
}
.notification-buttons {
  display: flex;
  grid-column: 2 / -1;
  gap: 8px;
}
.notification-buttons button,
.tray header button {
  min-height: 44px;
  padding: 0 18px;
  border-radius: 22px;
  color: light-dark(#065f46, #a7f3d0);
  background: light-dark(#d1fae5, #0b4a37);
  font-weight: 700;
}
