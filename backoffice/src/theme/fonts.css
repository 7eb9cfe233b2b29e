/* The ranges leave out the underscore, which Chromium draws blank in this font at some sizes. */
@font-face {
  font-family: 'BIZ UDPGothic';
  font-weight: 400;
  font-display: swap;
  unicode-range: U+0-5E, U+60-10FFFF;
  src:
    local('BIZ UDPGothic'),
    url('../../../src/assets/fonts/BIZUDPGothic-Regular.ttf');
}

@font-face {
  font-family: 'BIZ UDPGothic';
  font-weight: 700;
  font-display: swap;
  unicode-range: U+0-5E, U+60-10FFFF;
  src:
    local('BIZ UDPGothic Bold'),
    url('../../../src/assets/fonts/BIZUDPGothic-Bold.ttf');
}
