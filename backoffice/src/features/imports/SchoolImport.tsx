import {cityRoutes} from '@michikusa/core/contract/city';
import {
  importRoutes,
  MAX_IMPORTED_NAME_LENGTH,
  type ImportedSchool,
} from '@michikusa/core/contract/staff/imports';
import {Button, TextField} from '@mui/material';
import {useQuery} from '@tanstack/react-query';
import {useState, type SyntheticEvent} from 'react';
import {useTranslate} from 'react-admin';
import {Link} from 'react-router-dom';
import {createApi, sendRequest} from '../../api/client';
import {QueryState} from '../../components/QueryState';
import {SecondaryText} from '../../components/textParts';
import {importApi} from './importApi';
import {ImportFlow} from './ImportFlow';

const cityApi = createApi(cityRoutes);

function SchoolDetails({school}: {school: ImportedSchool}) {
  const translate = useTranslate();
  const typeName = translate(`values.schoolType.${school.type}`);
  return (
    <>
      {[typeName, school.ward].filter(Boolean).join(' / ')}
      <SecondaryText>{school.address}</SecondaryText>
    </>
  );
}

function SchoolImportFlow({defaultCityName}: {defaultCityName: string}) {
  const translate = useTranslate();
  const [typedCityName, setTypedCityName] = useState(defaultCityName);
  const [cityName, setCityName] = useState(defaultCityName);

  // Each change uploads the file again, so it applies on Enter or on leaving the field.
  function applyCityName(event: SyntheticEvent) {
    event.preventDefault();
    setCityName(typedCityName.trim());
  }

  return (
    <ImportFlow
      kind="schools"
      optionValue={cityName}
      requestPreview={file =>
        sendRequest(importRoutes.previewSchools, {
          query: {fileName: file.name, city: cityName || undefined},
          body: file,
        })
      }
      requestSave={body => importApi.saveSchools({body})}
      renderDetails={school => <SchoolDetails school={school} />}
      renderNextSteps={() => (
        <Button component={Link} to="/schools" variant="contained">
          {translate('imports.schools.openList')}
        </Button>
      )}
    >
      <form onSubmit={applyCityName}>
        <TextField
          label={translate('imports.schools.city')}
          helperText={translate('imports.schools.cityHelp')}
          value={typedCityName}
          onChange={event => setTypedCityName(event.target.value)}
          onBlur={applyCityName}
          slotProps={{
            input: {sx: {maxWidth: 360}},
            htmlInput: {maxLength: MAX_IMPORTED_NAME_LENGTH},
          }}
        />
      </form>
    </ImportFlow>
  );
}

export function SchoolImport() {
  const query = useQuery({
    queryKey: ['importCity'],
    queryFn: () => cityApi.getCity(),
    gcTime: 0,
  });
  return (
    <QueryState query={query}>
      {city => <SchoolImportFlow defaultCityName={city.name} />}
    </QueryState>
  );
}
