import {use} from 'react';
import {useResourceContext} from 'react-admin';
import {useStaffSession} from '../auth/session';
import {FeaturesContext, type ResourceExtension} from './feature';

export function ExtensionSlot({slot}: Pick<ResourceExtension, 'slot'>) {
  const resource = useResourceContext();
  const {role} = useStaffSession();
  return use(FeaturesContext)
    .flatMap(feature => feature.extensions ?? [])
    .filter(
      extension =>
        extension.resource === resource &&
        extension.slot === slot &&
        extension.roles.includes(role),
    )
    .map(({component: Component}, index) => <Component key={index} />);
}
