import type {RouteResponse} from '@michikusa/core/contract/route';
import {
  importRoutes,
  type ImportedSpot,
} from '@michikusa/core/contract/staff/imports';
import {Button, Card, MenuItem, TextField, Typography} from '@mui/material';
import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslate} from 'react-admin';
import {Link} from 'react-router-dom';
import {sendRequest} from '../../api/client';
import {EmptyState, QueryState} from '../../components/QueryState';
import {useFormatters} from '../../i18n/useFormatters';
import {importApi} from './importApi';
import {ImportFlow} from './ImportFlow';

type Rallies = RouteResponse<typeof importRoutes.listRallies>['rallies'];

function SpotDetails({spot}: {spot: ImportedSpot}) {
  const translate = useTranslate();
  return (
    <>
      {translate('imports.spots.position', {
        lat: spot.lat.toFixed(5),
        lng: spot.lng.toFixed(5),
      })}
      <Typography
        variant="body2"
        color="textSecondary"
        sx={{
          display: '-webkit-box',
          WebkitBoxOrient: 'vertical',
          WebkitLineClamp: 2,
          overflow: 'hidden',
        }}
      >
        {spot.description}
      </Typography>
    </>
  );
}

function SpotImportFlow({rallies}: {rallies: Rallies}) {
  const translate = useTranslate();
  const {formatDate} = useFormatters();
  const [selectedRallyId, setSelectedRallyId] = useState<string>();
  const rallyId = selectedRallyId ?? rallies[0]?.id;

  if (!rallyId) {
    return (
      <Card>
        <EmptyState message="imports.spots.noRallies">
          <Button
            component={Link}
            to="/events/create"
            state={{record: {isRally: true}}}
            variant="contained"
          >
            {translate('imports.spots.createRally')}
          </Button>
        </EmptyState>
      </Card>
    );
  }
  return (
    <ImportFlow
      kind="spots"
      optionValue={rallyId}
      requestPreview={file =>
        sendRequest(importRoutes.previewSpots, {
          query: {fileName: file.name, rallyId},
          body: file,
        })
      }
      requestSave={async body => ({
        ...(await importApi.saveSpots({body: {...body, rallyId}})),
        rallyId,
      })}
      renderDetails={spot => <SpotDetails spot={spot} />}
      renderNextSteps={result => (
        <Button
          component={Link}
          to={`/events/${result.rallyId}`}
          variant="contained"
        >
          {translate('imports.spots.openRally')}
        </Button>
      )}
    >
      <TextField
        select
        label={translate('imports.spots.rally')}
        value={rallyId}
        onChange={event => setSelectedRallyId(event.target.value)}
        sx={{maxWidth: 560}}
      >
        {rallies.map(({id, title, startsAt, spotCount}) => (
          <MenuItem key={id} value={id}>
            {translate('imports.spots.rallyOption', {
              title,
              date: formatDate(startsAt),
              spotCount,
            })}
          </MenuItem>
        ))}
      </TextField>
    </ImportFlow>
  );
}

export function SpotImport() {
  const query = useQuery({
    queryKey: ['importRallies'],
    queryFn: () => importApi.listRallies(),
    gcTime: 0,
  });
  return (
    <QueryState query={query}>
      {({rallies}) => <SpotImportFlow rallies={rallies} />}
    </QueryState>
  );
}
