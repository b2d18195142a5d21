@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: JetBrainsMono-Regular;
  src: url('../../assets/fonts/JetBrainsMono-Regular.ttf');
}
@font-face {
  font-family: JetBrainsMono-Bold;
  src: url('../../assets/fonts/JetBrainsMono-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  background: #09090b;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

#announcements {
  position: absolute;
  top: 0;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

* {
  scrollbar-width: thin;
  scrollbar-color: #71717a80 transparent;
}

/* Controls set the ring's color from the theme, and may inset it. */
:where([tabindex='0'], button) {
  outline-offset: 2px;
  user-select: none;
}

:focus-visible {
  outline-width: 2px;
  outline-style: solid;
}

/* A text input's frame draws its own ring. */
input:focus-visible,
textarea:focus-visible {
  outline-style: none;
}
