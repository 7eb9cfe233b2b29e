import {coordinateSchema} from '@michikusa/core/contract/fields';
import type {Coordinate} from '@michikusa/core/rules/geo';
import AddLocationAltOutlined from '@mui/icons-material/AddLocationAltOutlined';
import FitScreenOutlined from '@mui/icons-material/FitScreenOutlined';
import MyLocation from '@mui/icons-material/MyLocation';
import ZoomIn from '@mui/icons-material/ZoomIn';
import ZoomOut from '@mui/icons-material/ZoomOut';
import {Button, IconButton, Stack, Tooltip} from '@mui/material';
import type L from 'leaflet';
import {useState} from 'react';
import {useTranslate} from 'react-admin';
import {FormDialog} from '../forms/FormDialog';
import {NumericInput} from '../forms/NumericInput';
import {STREET_ZOOM, toCoordinate} from './leafletMap';

interface MapToolbarProps {
  map: L.Map;
  onFit: () => void;
  onAdd?: (position: Coordinate) => void;
}

export function MapToolbar({map, onFit, onAdd}: MapToolbarProps) {
  const translate = useTranslate();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const tools = [
    {label: 'map.zoomIn', icon: <ZoomIn />, onClick: () => map.zoomIn()},
    {label: 'map.zoomOut', icon: <ZoomOut />, onClick: () => map.zoomOut()},
    {label: 'map.fit', icon: <FitScreenOutlined />, onClick: onFit},
    {
      label: 'map.goTo',
      icon: <MyLocation />,
      onClick: () => setIsDialogOpen(true),
    },
  ];
  return (
    <Stack direction="row" alignItems="center" flexWrap="wrap" gap={0.5}>
      {tools.map(({label, icon, onClick}) => (
        <Tooltip key={label} title={translate(label)}>
          <IconButton onClick={onClick}>{icon}</IconButton>
        </Tooltip>
      ))}
      {onAdd && (
        <Button
          variant="outlined"
          size="small"
          sx={{ml: 'auto'}}
          startIcon={<AddLocationAltOutlined />}
          onClick={() => onAdd(toCoordinate(map.getCenter()))}
        >
          {translate('map.addAtCenter')}
        </Button>
      )}
      {isDialogOpen && (
        <FormDialog
          title="map.goTo"
          schema={coordinateSchema}
          submitLabel="map.move"
          onSubmit={async position =>
            map.setView(position, STREET_ZOOM, {animate: false})
          }
          onClose={() => setIsDialogOpen(false)}
        >
          <NumericInput source="lat" label="map.latitude" autoFocus />
          <NumericInput source="lng" label="map.longitude" />
        </FormDialog>
      )}
    </Stack>
  );
}
