import {getImageUrl} from '@michikusa/core/contract/images';
import {
  IMAGE_FORMATS,
  MAX_IMAGE_BYTES,
  MAX_IMAGE_MEGABYTES,
  staffImageRoutes,
} from '@michikusa/core/contract/staff/images';
import AddPhotoAlternateOutlined from '@mui/icons-material/AddPhotoAlternateOutlined';
import {
  Box,
  Button,
  FormControl,
  FormHelperText,
  FormLabel,
  Stack,
} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import {useRef, type ChangeEvent} from 'react';
import {useInput, useTranslate} from 'react-admin';
import {createTranslatedError, sendRequest} from '../api/client';
import {ErrorAlert} from '../components/QueryState';

export const IMAGE_UPLOAD_KEY = ['imageUpload'];

async function uploadImage(file: File) {
  if (file.size > MAX_IMAGE_BYTES) {
    throw createTranslatedError('payload_too_large');
  }
  return sendRequest(staffImageRoutes.uploadImage, {body: file});
}

/** Uploads the chosen file at once. The form value is the image's id, or null. */
export function ImageUploadInput({
  source,
  label = 'image.label',
}: {
  source: string;
  label?: string;
}) {
  const translate = useTranslate();
  const {field} = useInput({source});
  const fileInputRef = useRef<HTMLInputElement>(null);
  const upload = useMutation({
    mutationKey: IMAGE_UPLOAD_KEY,
    mutationFn: uploadImage,
    onSuccess: image => field.onChange(image.id),
  });
  const imageUrl = getImageUrl(field.value);

  function handleFileChange({target}: ChangeEvent<HTMLInputElement>) {
    const file = target.files?.[0];
    if (file) {
      upload.mutate(file);
    }
    // Lets the same file be chosen again after a failure.
    target.value = '';
  }

  return (
    <FormControl component="fieldset" fullWidth sx={{mb: 2}}>
      <FormLabel component="legend">{translate(label)}</FormLabel>
      <Stack direction="row" alignItems="center" flexWrap="wrap" gap={1.5}>
        {imageUrl && (
          <Box
            component="img"
            src={imageUrl}
            alt={translate('image.preview')}
            maxWidth="min(240px, 100%)"
            maxHeight={140}
            borderRadius="16px"
          />
        )}
        <Button
          variant="outlined"
          loading={upload.isPending}
          startIcon={<AddPhotoAlternateOutlined />}
          onClick={() => fileInputRef.current?.click()}
        >
          {translate(imageUrl ? 'image.replace' : 'image.choose')}
        </Button>
        {imageUrl && (
          <Button onClick={() => field.onChange(null)}>
            {translate('image.remove')}
          </Button>
        )}
      </Stack>
      <input
        hidden
        ref={fileInputRef}
        type="file"
        accept={IMAGE_FORMATS.map(format => `image/${format}`).join()}
        onChange={handleFileChange}
      />
      <FormHelperText>
        {translate('image.limits', {megabytes: MAX_IMAGE_MEGABYTES})}
      </FormHelperText>
      <ErrorAlert error={upload.error} />
    </FormControl>
  );
}
