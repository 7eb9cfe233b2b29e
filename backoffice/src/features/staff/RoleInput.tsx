import {STAFF_ROLES} from '@michikusa/core/contract/route';
import {RadioButtonGroupInput} from 'react-admin';

const ROLE_CHOICES = STAFF_ROLES.map(id => ({
  id,
  name: `staff.roleDescriptions.${id}`,
}));

export function RoleInput() {
  return (
    <RadioButtonGroupInput
      source="role"
      label="staff.role"
      choices={ROLE_CHOICES}
      row={false}
    />
  );
}
