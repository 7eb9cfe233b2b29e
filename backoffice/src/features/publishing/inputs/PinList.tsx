import ExpandLess from '@mui/icons-material/ExpandLess';
import ExpandMore from '@mui/icons-material/ExpandMore';
import {Button} from '@mui/material';
import type {ReactNode} from 'react';
import {TextInput} from 'react-admin';
import {get, useFormState} from 'react-hook-form';
import {ItemList} from '../../../forms/ItemList';
import {PositionInputs} from './PositionInputs';
import type {usePinList} from './usePinList';

interface PinListProps {
  pinList: ReturnType<typeof usePinList>;
  itemLabel: string;
  canRemove?: (index: number) => boolean;
  children?: (itemSource: string) => ReactNode;
}

/** The pins of a map as inputs. Complete ones are collapsed, because a rally can have hundreds. */
export function PinList({pinList, children, ...listProps}: PinListProps) {
  const {errors} = useFormState();
  const {list, pins, expandedIndex, setExpandedIndex, addPin} = pinList;
  const isExpanded = (index: number) =>
    index === expandedIndex ||
    !pins[index]?.name ||
    Boolean(get(errors, `${list.source}.${index}`));

  const renderSummary = (index: number) =>
    pins[index]?.name && (
      <Button
        size="small"
        aria-expanded={isExpanded(index)}
        endIcon={isExpanded(index) ? <ExpandLess /> : <ExpandMore />}
        sx={{fontWeight: 400, fontSize: '1rem'}}
        onClick={() => setExpandedIndex(isExpanded(index) ? null : index)}
      >
        {pins[index].name}
      </Button>
    );

  return (
    <ItemList
      {...listProps}
      list={list}
      addLabel="publishing.addByCoordinates"
      onAdd={() => addPin()}
      renderSummary={renderSummary}
    >
      {(itemSource, index) =>
        isExpanded(index) && (
          <div onFocus={() => setExpandedIndex(index)}>
            <TextInput
              source={`${itemSource}.name`}
              label="fields.name"
              isRequired
            />
            <PositionInputs source={itemSource} />
            {children?.(itemSource)}
          </div>
        )
      }
    </ItemList>
  );
}
