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

/* react-native-web draws a Switch as a track, a thumb and an input. These rules give it a phone's shape. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > :nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
  }

  > :nth-child(2) {
    width: 27px !important;
    height: 27px !important;
    margin: 2px !important;
    background-color: white !important;
  }

  &:has(:checked) > :nth-child(2) {
    margin-left: -29px !important;
  }
}
