export function SurveyInvitation() {
  return null;
}
