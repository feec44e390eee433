@font-face {
  font-family: 'AtkinsonHyperlegibleNext-Regular';
  src: url('../assets/fonts/AtkinsonHyperlegibleNext-Regular.ttf');
}
@font-face {
  font-family: 'CourierPrime-Regular';
  src: url('../assets/fonts/CourierPrime-Regular.ttf');
}
@font-face {
  font-family: 'EBGaramond-Regular';
  src: url('../assets/fonts/EBGaramond-Regular.ttf');
}
@font-face {
  font-family: 'IBMPlexMono-Regular';
  src: url('../assets/fonts/IBMPlexMono-Regular.ttf');
}
@font-face {
  font-family: 'Inter-Medium';
  src: url('../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: 'Inter-Regular';
  src: url('../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: 'Literata-Regular';
  src: url('../assets/fonts/Literata-Regular.ttf');
}
@font-face {
  font-family: 'Literata-SemiBold';
  src: url('../assets/fonts/Literata-SemiBold.ttf');
}
@font-face {
  font-family: 'SourceSerif4-Regular';
  src: url('../assets/fonts/SourceSerif4-Regular.ttf');
}
