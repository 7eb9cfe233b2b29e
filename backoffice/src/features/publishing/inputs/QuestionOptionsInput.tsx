import {TextField} from '@mui/material';
import {useState} from 'react';
import {useTranslate} from 'react-admin';
import {useController} from 'react-hook-form';

function parseOptions(text: string): string[] {
  return text.split('\n').filter(line => line.trim() !== '');
}

/** One option per line, so that a list can be pasted from a document or a spreadsheet. */
export function QuestionOptionsInput({source}: {source: string}) {
  const translate = useTranslate();
  const {field, fieldState} = useController({name: source});
  const [text, setText] = useState<string>(field.value?.join('\n') ?? '');
  // An error is either the list's own, or a sparse array of its options' errors.
  const error = [fieldState.error].flat().find(Boolean);
  return (
    <TextField
      multiline
      required
      minRows={3}
      label={translate('fields.options')}
      inputRef={field.ref}
      value={text}
      error={fieldState.invalid}
      helperText={error?.message ?? translate('publishing.survey.optionsHint')}
      onChange={({target}) => {
        setText(target.value);
        field.onChange(parseOptions(target.value));
      }}
    />
  );
}
