.city-map.leaflet-container {
  --land: #eeece4;
  --field: #ebefc9;
  --park: #cfe9c6;
  --contour: #b2d6a8;
  --water: #b9e0f5;
  --street: #ffffff;
  --road: #fde7b0;
  --panel: theme('colors.surface.DEFAULT');
  --text: theme('colors.muted.DEFAULT');
  --route: theme('colors.green.700');

  width: 100%;
  height: 100%;
  isolation: isolate;
  background: var(--land);
  font:
    12px 'BIZUDPGothic-Bold',
    sans-serif;
}
.dark .city-map.leaflet-container {
  --land: #22252a;
  --field: #2b3023;
  --park: #1f3a2a;
  --contour: #2d503b;
  --water: #193846;
  --street: #30343b;
  --road: #4a4a46;
  --panel: theme('colors.surface.dark');
  --text: theme('colors.muted.dark');
  --route: theme('colors.green.300');
}

.map-field {
  fill: var(--field);
}
.map-park {
  fill: var(--park);
}
.map-water {
  fill: var(--water);
}
.map-field,
.map-park,
.map-water {
  fill-opacity: 1;
  stroke: none;
}
.map-contour {
  fill: none;
  stroke: var(--contour);
  stroke-width: 1;
}
.map-street {
  stroke: var(--street);
  stroke-width: 1.5;
}
.map-road {
  stroke: var(--road);
  stroke-width: 4;
}
.map-railway {
  stroke: theme('colors.stroke.DEFAULT');
  stroke-width: 2;
  stroke-dasharray: 7 6;
}
.map-label {
  color: var(--text);
  text-align: center;
}

.map-route-casing {
  stroke: var(--panel);
  stroke-width: 8;
}
.map-route {
  stroke: var(--route);
  stroke-width: 4;
}
.map-radius {
  fill: theme('colors.violet.500');
  stroke: theme('colors.violet.500');
  stroke-width: 1;
}
.map-radius.completed {
  fill: theme('colors.green.500');
  stroke: theme('colors.green.500');
}

.city-map .map-pin {
  display: flex;
  align-items: center;
  justify-content: center;
  border: 2px solid;
  border-radius: 50%;
  background: white;
  color: theme('colors.ink.DEFAULT');
  font-size: 14px;
}
.city-map .map-pin.next {
  background: theme('colors.violet.700');
  color: white;
}
.city-map .map-pin.completed {
  background: theme('colors.lime.500');
}
.map-walker {
  border: 3px solid white;
  border-radius: 50%;
  background: #1a7fe0;
  box-shadow: 0 0 0 7px rgba(26, 127, 224, 0.25);
}

.city-map.leaflet-container .leaflet-bar {
  overflow: hidden;
  border: none;
  border-radius: 15px;
  box-shadow: 0 1px 6px rgba(0, 0, 0, 0.2);
}
.city-map .leaflet-bar a,
.city-map .leaflet-control-scale-line {
  background: var(--panel);
  color: var(--text);
  text-shadow: none;
}
.city-map.leaflet-container .leaflet-control-scale {
  margin: 0 0 10px 16px;
}
