import type {CitySettingsInput} from '@michikusa/core/contract/staff/citySettings';
import type {ComponentType} from 'react';
import {TextInput} from 'react-admin';
import {Columns} from '../../components/Columns';
import {SectionCard} from '../../components/SectionCard';
import {EmailInput} from '../../forms/EmailInput';
import {ItemList, useItemList} from '../../forms/ItemList';
import {NumericInput} from '../../forms/NumericInput';
import {ParagraphInput} from '../../forms/ParagraphInput';

export const BLANK_AREA = {id: null, name: '', nameEn: null};

function CityInputs() {
  return (
    <Columns minColumnWidth={360} rowGap={0}>
      <TextInput source="name" label="citySettings.name" isRequired />
      <TextInput source="nameEn" label="fields.nameEn" />
      <TextInput
        source="contactDepartment"
        label="fields.contactDepartment"
        isRequired
      />
      <TextInput source="contactHours" label="fields.contactHours" />
      <TextInput source="contactPhone" label="fields.contactPhone" type="tel" />
      <EmailInput source="contactEmail" label="fields.contactEmail" />
    </Columns>
  );
}

function AreaInputs() {
  const list = useItemList('areas');
  return (
    <ItemList
      list={list}
      itemLabel="citySettings.area"
      addLabel="citySettings.addArea"
      onAdd={() => list.append(BLANK_AREA)}
    >
      {source => (
        <Columns rowGap={0}>
          <TextInput source={`${source}.name`} label="fields.name" isRequired />
          <TextInput source={`${source}.nameEn`} label="fields.nameEn" />
        </Columns>
      )}
    </ItemList>
  );
}

function LegalInputs() {
  return (
    <Columns minColumnWidth={360} rowGap={0}>
      <ParagraphInput source="terms" label="fields.terms" isRequired />
      <ParagraphInput source="privacy" label="fields.privacy" isRequired />
      <ParagraphInput
        source="termsEn"
        label="fields.termsEn"
        helperText="citySettings.translationHint"
      />
      <ParagraphInput
        source="privacyEn"
        label="fields.privacyEn"
        helperText="citySettings.translationHint"
      />
    </Columns>
  );
}

function AppInputs() {
  return (
    <Columns minColumnWidth={360} rowGap={1}>
      <TextInput
        source="appStoreUrl"
        label="fields.appStoreUrl"
        helperText="citySettings.storeHint"
      />
      <TextInput
        source="playStoreUrl"
        label="fields.playStoreUrl"
        helperText="citySettings.storeHint"
      />
      <NumericInput
        source="welcomePoints"
        label="fields.welcomePoints"
        helperText="citySettings.welcomePointsHint"
        isRequired
      />
      <TextInput
        source="minimumAppVersion"
        label="fields.minimumAppVersion"
        helperText="citySettings.versionHint"
        isRequired
      />
    </Columns>
  );
}

interface SettingsSection {
  name: string;
  Inputs: ComponentType;
  sources: (keyof CitySettingsInput)[];
}

/** The cards of the settings page, and the steps of the first set-up. */
export const SETTINGS_SECTIONS: SettingsSection[] = [
  {
    name: 'city',
    Inputs: CityInputs,
    sources: [
      'name',
      'nameEn',
      'contactDepartment',
      'contactHours',
      'contactPhone',
      'contactEmail',
    ],
  },
  {name: 'areas', Inputs: AreaInputs, sources: ['areas']},
  {
    name: 'legal',
    Inputs: LegalInputs,
    sources: ['terms', 'privacy', 'termsEn', 'privacyEn'],
  },
  {
    name: 'app',
    Inputs: AppInputs,
    sources: [
      'appStoreUrl',
      'playStoreUrl',
      'welcomePoints',
      'minimumAppVersion',
    ],
  },
];

export function SettingsCard({section}: {section: SettingsSection}) {
  return (
    <SectionCard
      title={`citySettings.sections.${section.name}`}
      description={`citySettings.sectionHints.${section.name}`}
    >
      <section.Inputs />
    </SectionCard>
  );
}
