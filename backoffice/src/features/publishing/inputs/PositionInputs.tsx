import {Columns} from '../../../components/Columns';
import {NumericInput} from '../../../forms/NumericInput';

export function PositionInputs({source}: {source: string}) {
  return (
    <Columns minColumnWidth={140} rowGap={0}>
      <NumericInput source={`${source}.lat`} label="map.latitude" isRequired />
      <NumericInput source={`${source}.lng`} label="map.longitude" isRequired />
      <NumericInput
        source={`${source}.radiusM`}
        label="fields.radiusM"
        isRequired
      />
    </Columns>
  );
}
