html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* Inter replaces the phone's system font, which a desktop browser may lack. */
* {
  font-family: 'Inter Variable', system-ui, sans-serif !important;
  scrollbar-width: none;
}

.time-input {
  padding: 20px;
  border: 0;
  border-radius: 24px;
  font-size: 32px;
  font-weight: 800;
  text-align: center;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* react-native-web focuses a sheet's backdrop, which has no focus ring on a phone. */
[role='dialog'] [aria-label='Close'] {
  outline: none;
}
