import type {ImportedCourse} from '@michikusa/core/contract/staff/imports';
import MapOutlined from '@mui/icons-material/MapOutlined';
import {
  Box,
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  Stack,
} from '@mui/material';
import {useState} from 'react';
import {useTranslate} from 'react-admin';
import {MapEditor} from '../../map/MapEditor';

export function CourseDetails({course}: {course: ImportedCourse}) {
  const translate = useTranslate();
  const [isMapOpen, setIsMapOpen] = useState(false);
  const closeMap = () => setIsMapOpen(false);
  return (
    <Stack
      direction="row"
      alignItems="center"
      justifyContent="space-between"
      flexWrap="wrap"
      gap={1}
    >
      {translate('imports.courses.summary', {
        lengthKm: (course.lengthM / 1000).toFixed(1),
        checkpointCount: course.checkpoints.length,
      })}
      <Button
        size="small"
        variant="outlined"
        startIcon={<MapOutlined />}
        onClick={() => setIsMapOpen(true)}
      >
        {translate('imports.courses.showMap')}
      </Button>
      <Dialog open={isMapOpen} onClose={closeMap} maxWidth="md">
        <DialogTitle>{course.name}</DialogTitle>
        <DialogContent>
          <MapEditor
            label="imports.courses.map"
            markers={course.checkpoints}
            polylines={course.polylines}
          />
          <Box
            component="ol"
            sx={{columnWidth: 240, pl: 0, listStylePosition: 'inside'}}
          >
            {course.checkpoints.map((checkpoint, index) => (
              <li key={index}>{checkpoint.name}</li>
            ))}
          </Box>
        </DialogContent>
        <DialogActions>
          <Button onClick={closeMap}>{translate('ra.action.close')}</Button>
        </DialogActions>
      </Dialog>
    </Stack>
  );
}
