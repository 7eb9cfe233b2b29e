import {
  realCourseInputSchema,
  staffRealCourseRoutes,
  staffVirtualCourseRoutes,
  virtualCourseInputSchema,
} from '@michikusa/core/contract/staff/courses';
import {MIN_COURSE_POINTS} from '@michikusa/core/rules/awards';
import LandscapeOutlined from '@mui/icons-material/LandscapeOutlined';
import RouteOutlined from '@mui/icons-material/RouteOutlined';
import {Alert} from '@mui/material';
import type {ReactNode} from 'react';
import {BooleanInput, useTranslate} from 'react-admin';
import {Columns} from '../../../components/Columns';
import {QueryState} from '../../../components/QueryState';
import {ChoiceInput} from '../../../forms/ChoiceInput';
import {ImageUploadInput} from '../../../forms/ImageUploadInput';
import {NumericInput} from '../../../forms/NumericInput';
import {NumberColumn} from '../../../lists/tableColumns';
import type {ContentKind} from '../contentKind';
import {BasicsCard} from '../inputs/BasicsCard';
import {CourseMapCard} from '../inputs/CourseMapCard';
import {MilestonesCard} from '../inputs/MilestonesCard';
import {useAreasQuery} from '../useAreasQuery';
import {useIsInUse} from '../useIsInUse';

function CourseBasics({
  extraInput,
  children,
}: {
  extraInput: ReactNode;
  children?: ReactNode;
}) {
  const translate = useTranslate();
  const hasRuns = useIsInUse();
  return (
    <>
      {hasRuns && (
        <Alert severity="info">{translate('publishing.course.hasRuns')}</Alert>
      )}
      <BasicsCard textSource="description">
        <ImageUploadInput source="imageId" />
        <Columns rowGap={0}>
          {extraInput}
          <NumericInput
            source="points"
            label="publishing.course.points"
            isRequired
          />
        </Columns>
        <BooleanInput
          source="isRecommended"
          label="fields.isRecommended"
          helperText={false}
        />
        {children}
      </BasicsCard>
    </>
  );
}

function RealCourseInputs() {
  const areasQuery = useAreasQuery();
  return (
    <>
      <CourseBasics
        extraInput={
          <QueryState query={areasQuery}>
            {areas => (
              <ChoiceInput
                source="areaId"
                label="fields.areaId"
                choices={areas}
                emptyLabel="common.unspecified"
              />
            )}
          </QueryState>
        }
      >
        <BooleanInput
          source="isStepFree"
          label="fields.isStepFree"
          helperText={false}
        />
      </CourseBasics>
      <CourseMapCard />
    </>
  );
}

function VirtualCourseInputs() {
  return (
    <>
      <CourseBasics
        extraInput={
          <NumericInput
            source="lengthM"
            label="fields.lengthM"
            helperText="publishing.course.metresHint"
            isRequired
          />
        }
      />
      <MilestonesCard />
    </>
  );
}

const COURSE_DEFAULTS = {
  title: '',
  description: '',
  imageId: null,
  lengthM: null,
  points: MIN_COURSE_POINTS,
  isRecommended: false,
};

const COURSE_COLUMNS = (
  <>
    <NumberColumn source="lengthM" label="fields.lengthM" disableSort />
    <NumberColumn source="points" label="fields.points" disableSort />
  </>
);

export const realCourseKind: ContentKind = {
  name: 'courses',
  section: 'content',
  icon: RouteOutlined,
  routes: staffRealCourseRoutes,
  schema: realCourseInputSchema,
  defaultValues: {
    ...COURSE_DEFAULTS,
    areaId: null,
    isStepFree: false,
    polylines: [],
    checkpoints: [],
  },
  Inputs: RealCourseInputs,
  columns: COURSE_COLUMNS,
  isPublishable: true,
};

export const virtualCourseKind: ContentKind = {
  name: 'virtualCourses',
  section: 'content',
  icon: LandscapeOutlined,
  routes: staffVirtualCourseRoutes,
  schema: virtualCourseInputSchema,
  defaultValues: {...COURSE_DEFAULTS, milestones: []},
  Inputs: VirtualCourseInputs,
  columns: COURSE_COLUMNS,
  isPublishable: true,
};
