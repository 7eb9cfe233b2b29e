import {LinkAlert} from '../../components/LinkAlert';

export function NoSchoolsAlert() {
  return (
    <LinkAlert
      message="settlement.noSchools"
      linkLabel="imports.schools.openList"
      path="/schools"
    />
  );
}
