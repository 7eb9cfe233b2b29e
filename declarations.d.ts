declare module '*.css';

// Icons are imported singly, because Metro does not remove unused exports.
declare module 'iconsax-react-nativejs/dist/esm/*' {
  import type {Icon} from 'iconsax-react-nativejs';

  const IconComponent: Icon;
  export default IconComponent;
}
