@font-face {
  font-family: 'BIZ UDPGothic';
  font-weight: 400;
  font-display: swap;
  src:
    local('BIZ UDPGothic'),
    url('../../../src/assets/fonts/BIZUDPGothic-Regular.ttf');
}

@font-face {
  font-family: 'BIZ UDPGothic';
  font-weight: 700;
  font-display: swap;
  src:
    local('BIZ UDPGothic Bold'),
    url('../../../src/assets/fonts/BIZUDPGothic-Bold.ttf');
}
