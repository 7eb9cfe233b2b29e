import type {Coordinate} from '@michikusa/core/rules/geo';
import {calculateRouteLengthM} from '@michikusa/core/rules/routeLength';
import {
  Button,
  FormControlLabel,
  FormHelperText,
  Radio,
  RadioGroup,
  Stack,
} from '@mui/material';
import {useState} from 'react';
import {useTranslate} from 'react-admin';
import {useController} from 'react-hook-form';
import {SectionCard} from '../../../components/SectionCard';
import {NumericInput} from '../../../forms/NumericInput';
import {MapEditor} from '../../../map/MapEditor';
import {PinList} from './PinList';
import {usePinList} from './usePinList';
import {useSetFormValue} from './useSetFormValue';

const MAP_TOOLS = ['checkpoints', 'route'] as const;

function useRouteDrawing() {
  const setFormValue = useSetFormValue();
  const {field, fieldState} = useController<
    {polylines: Coordinate[][]},
    'polylines'
  >({name: 'polylines'});
  const [isStartingLine, setIsStartingLine] = useState(false);
  const polylines = field.value;
  const lastLine = polylines.at(-1) ?? [];

  function setPolylines(lines: Coordinate[][]) {
    field.onChange(lines.filter(line => line.length > 0));
    setFormValue('lengthM', Math.round(calculateRouteLengthM(lines)) || null);
    setIsStartingLine(false);
  }

  const replaceLastLine = (line: Coordinate[]) =>
    setPolylines([...polylines.slice(0, -1), line]);

  return {
    polylines,
    setPolylines,
    isInvalid: fieldState.invalid,
    addPoint: (position: Coordinate) =>
      isStartingLine
        ? setPolylines([...polylines, [position]])
        : replaceLastLine([...lastLine, position]),
    commands: [
      {
        label: 'publishing.course.undoPoint',
        isEnabled: lastLine.length > 0,
        onClick: () => replaceLastLine(lastLine.slice(0, -1)),
      },
      {
        label: 'publishing.course.startLine',
        isEnabled: lastLine.length > 1 && !isStartingLine,
        onClick: () => setIsStartingLine(true),
      },
      {
        label: 'publishing.course.clearLine',
        isEnabled: lastLine.length > 0,
        onClick: () => replaceLastLine([]),
      },
    ],
  };
}

export function CourseMapCard() {
  const translate = useTranslate();
  const pinList = usePinList('checkpoints');
  const route = useRouteDrawing();
  const [tool, setTool] = useState<string>(MAP_TOOLS[0]);
  const isDrawing = tool === 'route';
  return (
    <SectionCard
      title="publishing.course.routeAndCheckpoints"
      description={`publishing.course.toolHints.${tool}`}
    >
      <Stack gap={2}>
        <RadioGroup
          row
          aria-label={translate('publishing.course.tool')}
          value={tool}
          onChange={(_event, value) => setTool(value)}
        >
          {MAP_TOOLS.map(value => (
            <FormControlLabel
              key={value}
              value={value}
              control={<Radio />}
              label={translate(`publishing.course.tools.${value}`)}
            />
          ))}
        </RadioGroup>
        <MapEditor
          label="publishing.course.map"
          markers={pinList.pins}
          polylines={route.polylines}
          onAdd={isDrawing ? route.addPoint : pinList.addPin}
          onMarkerMove={isDrawing ? undefined : pinList.movePin}
          onPolylinesChange={isDrawing ? route.setPolylines : undefined}
        />
        {isDrawing && (
          <Stack direction="row" flexWrap="wrap" gap={1}>
            {route.commands.map(({label, isEnabled, onClick}) => (
              <Button
                key={label}
                variant="outlined"
                size="small"
                disabled={!isEnabled}
                onClick={onClick}
              >
                {translate(label)}
              </Button>
            ))}
          </Stack>
        )}
        {route.isInvalid && (
          <FormHelperText error role="alert">
            {translate('publishing.course.lineTooShort')}
          </FormHelperText>
        )}
        <PinList pinList={pinList} itemLabel="publishing.course.checkpoint" />
        <NumericInput
          source="lengthM"
          label="fields.lengthM"
          helperText="publishing.course.lengthHint"
          isRequired
        />
      </Stack>
    </SectionCard>
  );
}
