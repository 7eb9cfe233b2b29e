import {
  COURSE_GROUPINGS,
  importRoutes,
  type CourseGrouping,
} from '@michikusa/core/contract/staff/imports';
import EditOutlined from '@mui/icons-material/EditOutlined';
import {
  Button,
  FormControl,
  FormControlLabel,
  FormLabel,
  Radio,
  RadioGroup,
} from '@mui/material';
import {useState} from 'react';
import {useTranslate} from 'react-admin';
import {Link} from 'react-router-dom';
import {sendRequest} from '../../api/client';
import {CourseDetails} from './CourseDetails';
import {importApi} from './importApi';
import {ImportFlow} from './ImportFlow';

export function CourseImport() {
  const translate = useTranslate();
  const [grouping, setGrouping] = useState<CourseGrouping>('name');
  return (
    <ImportFlow
      kind="courses"
      optionValue={grouping}
      requestPreview={file =>
        sendRequest(importRoutes.previewCourses, {
          query: {fileName: file.name, grouping},
          body: file,
        })
      }
      requestSave={body => importApi.saveCourses({body})}
      renderDetails={course => <CourseDetails course={course} />}
      renderNextSteps={({courses}) =>
        courses.map(({id, title}) => (
          <Button
            key={id}
            component={Link}
            to={`/courses/${id}`}
            variant="outlined"
            startIcon={<EditOutlined />}
          >
            {title}
          </Button>
        ))
      }
    >
      <FormControl component="fieldset">
        <FormLabel component="legend">
          {translate('imports.courses.grouping')}
        </FormLabel>
        <RadioGroup row value={grouping}>
          {COURSE_GROUPINGS.map(value => (
            <FormControlLabel
              key={value}
              value={value}
              control={<Radio onChange={() => setGrouping(value)} />}
              label={translate(`imports.courses.groupings.${value}`)}
            />
          ))}
        </RadioGroup>
      </FormControl>
    </ImportFlow>
  );
}
