/* As on a phone, a character that Barlow lacks comes from a sans-serif system font. */
@font-face {
  font-family: Barlow-Regular;
  src: local('Arial'), local('DejaVu Sans');
}
@font-face {
  font-family: Barlow-SemiBold;
  src: local('Arial Bold'), local('DejaVu Sans Bold');
}
@font-face {
  font-family: Barlow-Bold;
  src: local('Arial Bold'), local('DejaVu Sans Bold');
}

@font-face {
  font-family: Barlow-Regular;
  src: url('../../src/shared/assets/fonts/Barlow-Regular.ttf');
}
@font-face {
  font-family: Barlow-SemiBold;
  src: url('../../src/shared/assets/fonts/Barlow-SemiBold.ttf');
}
@font-face {
  font-family: Barlow-Bold;
  src: url('../../src/shared/assets/fonts/Barlow-Bold.ttf');
}
@font-face {
  font-family: BarlowSemiCondensed-SemiBold;
  src: url('../../src/shared/assets/fonts/BarlowSemiCondensed-SemiBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  height: 100%;
  overflow: hidden;
  background: #02050d;
  -webkit-font-smoothing: antialiased;
}

/* The body is the phone's screen, so that modals, which mount in it, stay inside the frame. */
body {
  width: 100%;
  height: 100%;
  margin: 0;
  contain: strict;
  background: #060b18;
}

body * {
  scrollbar-width: none;
}

#app {
  display: flex;
  height: 100%;
}

#app:empty::after {
  content: 'Loading the preview…';
  margin: auto;
  font: 16px Barlow-Regular;
  color: #a3b2cf;
}

@media (min-width: 820px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 40px;
  }

  body {
    flex: none;
    width: 390px;
    height: min(844px, 100% - 40px);
    border-radius: 46px;
    box-shadow:
      0 0 0 8px #0b1120,
      0 0 0 10px #2a3b60,
      0 24px 120px #22d3ff1f;
  }
}
