import {zodResolver} from '@hookform/resolvers/zod';
import type {Profile} from '@michikusa/core/contract/profile';
import {getDateParts} from '@michikusa/core/rules/calendar';
import {useForm} from 'react-hook-form';
import {createProfileFormSchema} from '../../validation/profileForm';
import {useToday} from '../common/useToday';

export function useProfileForm(profile?: Profile) {
  const currentYear = getDateParts(useToday()).year;
  return useForm({
    resolver: zodResolver(createProfileFormSchema(currentYear)),
    defaultValues: {
      nickname: profile?.nickname ?? '',
      birthYear: profile?.birthYear.toString() ?? '',
      heightCm: profile?.heightCm.toString() ?? '',
      gender: profile?.gender ?? null,
      area: profile?.area,
      affiliation: profile?.affiliation,
    },
  });
}
