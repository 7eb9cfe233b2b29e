export function LeafletMapView() {
  return null;
}
