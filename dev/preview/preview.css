@font-face {
  font-family: Roboto-Regular;
  src: url('../../assets/fonts/Roboto-Regular.ttf');
}
@font-face {
  font-family: Roboto-Medium;
  src: url('../../assets/fonts/Roboto-Medium.ttf');
}
@font-face {
  font-family: Roboto-Bold;
  src: url('../../assets/fonts/Roboto-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  user-select: none;
}

#root {
  display: flex;
}

/* The app draws the focus state of its own text fields. */
input,
textarea {
  outline: none;
}

/* FlashList mounts every row when `display: none` leaves it without a height. */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.workbench {
  display: flex;
  flex: 1;
  gap: 48px;
  align-items: center;
  justify-content: center;
  background: #d9e1e5;
  color: #14212b;
  font:
    14px Roboto-Regular,
    sans-serif;
}

.workbench iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #14212b;
  border-radius: 36px;
}

.workbench aside {
  display: grid;
  gap: 8px;
  width: 340px;
}

.workbench label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.workbench select {
  width: 200px;
  padding: 6px;
}
