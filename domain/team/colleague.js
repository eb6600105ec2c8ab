export const worksOn = (member, farmId) =>
  !member.deleted && !member.archived && member.farmIds.includes(farmId);

/** A person as one farm knows them: no pay, no address, and no reason for their leave. */
export const colleagueOf = (member, leave, farmId) => ({
  id: member.id,
  name: member.name,
  role: member.role,
  active: worksOn(member, farmId),
  away: worksOn(member, farmId) ? leave.map(({ from, to }) => ({ from, to })) : [],
});
