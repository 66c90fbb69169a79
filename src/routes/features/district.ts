export type DistrictParams = {
  Team: undefined;
  Assignment: undefined;
  HandOver: { date?: string; userId?: string };
  DefectStatistics: undefined;
};

export const districtScreens = {};
