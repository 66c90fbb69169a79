import { AssignmentScreen } from '../../pages/district/assignment/AssignmentScreen';
import { HandOverScreen } from '../../pages/district/handOver/HandOverScreen';
import { DefectStatisticsScreen } from '../../pages/district/statistics/DefectStatisticsScreen';
import { InvitationScreen } from '../../pages/district/team/InvitationScreen';
import { TeamMemberScreen } from '../../pages/district/team/MemberDetail';
import { TeamScreen } from '../../pages/district/team/TeamScreen';

export type DistrictParams = {
  Team: undefined;
  TeamMember: { userId: string };
  Invitation: undefined;
  Assignment: undefined;
  HandOver: { date?: string; userId?: string };
  DefectStatistics: undefined;
};

export const districtScreens = {
  Team: TeamScreen,
  TeamMember: TeamMemberScreen,
  Invitation: InvitationScreen,
  Assignment: AssignmentScreen,
  HandOver: HandOverScreen,
  DefectStatistics: DefectStatisticsScreen,
};
