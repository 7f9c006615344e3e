@font-face {
  font-family: IBMPlexSansJP-Regular;
  src: url('../assets/fonts/IBMPlexSansJP-Regular.ttf');
}

@font-face {
  font-family: IBMPlexSansJP-SemiBold;
  src: url('../assets/fonts/IBMPlexSansJP-SemiBold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  display: flex;
  height: 100%;
  overflow: hidden;
  background: #dce2ec;
}

body {
  width: 100%;
  height: 100%;
  margin: auto;
  overflow: clip;
  /* Makes the body the containing block of modals, which have a fixed position. */
  transform: translateZ(0);
  /* A text selection would interrupt a slider drag. */
  user-select: none;
}

#root {
  display: flex;
  height: 100%;
}

* {
  scrollbar-width: none;
}

:focus-visible {
  outline: 2px solid #7ba7ff;
  outline-offset: -2px;
}

/* FieldBox draws the focus state of an input. */
input:focus-visible,
textarea:focus-visible,
[tabindex='-1']:focus-visible {
  outline: none;
}

/* A horizontal touch drag moves the thumb, not the page. */
[role='slider'] {
  touch-action: pan-y;
}

/* react-native-web ignores thumbColor while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

@media (min-width: 500px) {
  body {
    width: 390px;
    max-height: 844px;
    border-radius: 24px;
    box-shadow: 0 12px 48px #0e172640;
  }
}
