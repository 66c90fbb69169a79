import bold from '../../assets/fonts/Inter-Bold.ttf';
import extraBold from '../../assets/fonts/Inter-ExtraBold.ttf';
import medium from '../../assets/fonts/Inter-Medium.ttf';
import semiBold from '../../assets/fonts/Inter-SemiBold.ttf';
import { fonts } from './typography';

export const fontAssets = {
  [fonts.medium]: medium,
  [fonts.semiBold]: semiBold,
  [fonts.bold]: bold,
  [fonts.extraBold]: extraBold,
};
