import type {ReactNode} from 'react';
import {TextInput} from 'react-admin';
import {SectionCard} from '../../../components/SectionCard';
import {ParagraphInput} from '../../../forms/ParagraphInput';

interface BasicsCardProps {
  textSource: 'body' | 'description';
  isTextRequired?: boolean;
  isTitleLocked?: boolean;
  children?: ReactNode;
}

export function BasicsCard({
  textSource,
  isTextRequired,
  isTitleLocked,
  children,
}: BasicsCardProps) {
  return (
    <SectionCard title="publishing.basics" description="form.requiredHint">
      <TextInput
        source="title"
        label="fields.title"
        isRequired
        readOnly={isTitleLocked}
      />
      <ParagraphInput
        source={textSource}
        label={`fields.${textSource}`}
        isRequired={isTextRequired}
      />
      {children}
    </SectionCard>
  );
}
