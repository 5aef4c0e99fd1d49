/* Converts trug.svg to a luminance mask: white is opaque and black is transparent. */
* {
  filter: none;
}
.shading {
  display: none;
}
.silhouette {
  fill: white;
  stroke: black;
  stroke-width: 22px;
  stroke-linejoin: round;
  paint-order: stroke;
}
.fine {
  stroke-width: 12px;
}
.seam {
  stroke: black;
  stroke-width: 10px;
}
.cutout {
  fill: black;
  stroke: black;
}
