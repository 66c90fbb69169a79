// The package types only its index, which would put all of its 1,000 icons into the bundle.
declare module 'iconsax-react-nativejs/dist/cjs/*' {
  import type { Icon } from 'iconsax-react-nativejs';

  const icon: Icon;
  export default icon;
}
