import Add from '@mui/icons-material/Add';
import ArrowDownward from '@mui/icons-material/ArrowDownward';
import ArrowUpward from '@mui/icons-material/ArrowUpward';
import DeleteOutline from '@mui/icons-material/DeleteOutline';
import {
  Box,
  Button,
  FormHelperText,
  IconButton,
  Paper,
  Stack,
  Typography,
} from '@mui/material';
import {useRef, type ReactNode} from 'react';
import {useTranslate} from 'react-admin';
import {
  get,
  useFieldArray,
  useFormState,
  type FieldError,
} from 'react-hook-form';

export function useItemList(source: string) {
  // Items have an `id` of their own, which is the default key name.
  return {source, ...useFieldArray({name: source, keyName: 'fieldKey'})};
}

interface ItemListProps {
  list: ReturnType<typeof useItemList>;
  /** A translation key that interpolates `number`. */
  itemLabel: string;
  addLabel: string;
  onAdd: () => void;
  isLocked?: boolean;
  canRemove?: (index: number) => boolean;
  renderSummary?: (index: number) => ReactNode;
  children: (itemSource: string, index: number) => ReactNode;
}

/** An ordered list of input groups, which buttons reorder so that no dragging is needed. */
export function ItemList({
  list,
  itemLabel,
  addLabel,
  onAdd,
  isLocked = false,
  canRemove = () => true,
  renderSummary,
  children,
}: ItemListProps) {
  const translate = useTranslate();
  const addButtonRef = useRef<HTMLButtonElement>(null);
  const error: FieldError | undefined = get(useFormState().errors, list.source);
  const errorMessage = error?.root?.message ?? error?.message;

  function removeItem(index: number) {
    list.remove(index);
    addButtonRef.current?.focus({preventScroll: true});
  }

  const getControls = (index: number) => [
    {
      label: 'form.moveUp',
      icon: <ArrowUpward />,
      isEnabled: index > 0,
      onClick: () => list.move(index, index - 1),
    },
    {
      label: 'form.moveDown',
      icon: <ArrowDownward />,
      isEnabled: index < list.fields.length - 1,
      onClick: () => list.move(index, index + 1),
    },
    {
      label: 'form.remove',
      icon: <DeleteOutline />,
      isEnabled: canRemove(index),
      onClick: () => removeItem(index),
    },
  ];

  return (
    <Stack gap={1}>
      {list.fields.map(({fieldKey}, index) => {
        const item = translate(itemLabel, {number: index + 1});
        return (
          <Paper
            key={fieldKey}
            variant="outlined"
            role="group"
            aria-label={item}
            sx={{px: 2, py: 0.5}}
          >
            <Stack
              direction="row"
              alignItems="center"
              flexWrap="wrap"
              minHeight={44}
            >
              <Typography variant="h3" mr={1}>
                {item}
              </Typography>
              <Box flexGrow={1}>{renderSummary?.(index)}</Box>
              {!isLocked && (
                <div>
                  {getControls(index).map(
                    ({label, icon, isEnabled, onClick}) => (
                      <IconButton
                        key={label}
                        aria-label={translate(label, {item})}
                        disabled={!isEnabled}
                        onClick={onClick}
                      >
                        {icon}
                      </IconButton>
                    ),
                  )}
                </div>
              )}
            </Stack>
            {children(`${list.source}.${index}`, index)}
          </Paper>
        );
      })}
      {errorMessage && (
        <FormHelperText error role="alert">
          {errorMessage}
        </FormHelperText>
      )}
      {!isLocked && (
        <Button
          ref={addButtonRef}
          variant="outlined"
          startIcon={<Add />}
          onClick={onAdd}
          sx={{alignSelf: 'start', mt: 0.5}}
        >
          {translate(addLabel)}
        </Button>
      )}
    </Stack>
  );
}
