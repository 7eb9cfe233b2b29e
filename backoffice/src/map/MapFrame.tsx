import {styled} from '@mui/material';

/** Styles the map and its layers. The dotted ground shows where no tile source is configured. */
export const MapFrame = styled('div')(({theme: {palette, typography}}) => ({
  position: 'relative',
  isolation: 'isolate',
  '.leaflet-container': {
    height: 420,
    borderRadius: 16,
    border: `1px solid ${palette.divider}`,
    fontFamily: typography.fontFamily,
    backgroundColor: palette.background.default,
    backgroundImage: `radial-gradient(${palette.action.disabled} 1px, transparent 1px)`,
    backgroundSize: '24px 24px',
  },
  '&[data-editable=true]::after': {
    content: '"+"',
    position: 'absolute',
    zIndex: 500,
    top: '50%',
    left: '50%',
    transform: 'translate(-50%, -50%)',
    font: '32px/1 monospace',
    color: palette.text.primary,
    textShadow: `0 0 3px ${palette.background.paper}`,
    pointerEvents: 'none',
  },
  '.leaflet-control-scale': {fontSize: 12},
  '.map-pin': {
    display: 'grid',
    placeItems: 'center',
    borderRadius: '50%',
    border: `2px solid ${palette.primary.contrastText}`,
    background: palette.primary.main,
    color: palette.primary.contrastText,
    fontSize: 13,
    fontWeight: 700,
  },
  '.map-vertex': {
    borderRadius: '50%',
    background: `radial-gradient(${palette.background.paper} 4px, ${palette.secondary.main} 5px 7px, transparent 8px)`,
  },
  '.map-route': {stroke: palette.secondary.main, strokeWidth: 4},
  '.map-radius': {
    stroke: palette.success.main,
    strokeWidth: 1,
    fill: palette.success.main,
  },
}));
