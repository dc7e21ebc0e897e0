/** The penalty minutes that each class puts on a player's record, however long the league has it served. */
export const SEVERITY_MINUTES = {
  minor: 2,
  benchMinor: 2,
  doubleMinor: 4,
  major: 5,
  majorAndGame: 25,
  misconduct: 10,
  gameMisconduct: 20,
  match: 5,
  penaltyShot: 0,
};

export const SEVERITIES = Object.keys(SEVERITY_MINUTES);

const typesOf = (severity, codes) =>
  codes
    .trim()
    .split(/\s+/)
    .map((code) => ({ code, severity, defaultMinutes: SEVERITY_MINUTES[severity] }));

export const COMMON_PENALTY_TYPES = typesOf(
  'minor',
  'tripping hooking slashing interference highSticking roughing holding',
);

/**
 * The infractions of the IIHF rule book, each in the lightest class that it allows, the common ones first.
 * One that `sendsOff` comes with a game misconduct.
 */
export const PENALTY_TYPES = [
  ...COMMON_PENALTY_TYPES,
  ...typesOf('benchMinor', 'tooManyPlayers'),
  ...typesOf(
    'minor',
    `crossChecking bodyChecking boarding charging elbowing unsportsmanlike delayOfGame headContact kneeing
     clipping holdingStick goalieInterference instigator diving puckOutOfPlay closingHand hidingPuck
     handAtFaceOff throwingEquipment brokenStick illegalStick illegalEquipment leavingBox goalieLeavingCrease
     goaliePastCentre goalieRestrictedArea goalieFreezingPuck goalieThrowingPuck`,
  ),
  ...typesOf(
    'benchMinor',
    `illegalSubstitution deliberateSubstitution faceOffViolation teamDelay benchInterference teamAbuse
     refusingToPlay throwingObjects teamUnsportsmanlike coachOnIce`,
  ),
  ...typesOf('doubleMinor', 'highStickingInjury attemptedButtEnding attemptedHeadButting attemptedSpearing'),
  ...typesOf(
    'major',
    `checkingFromBehind fighting suckerPunch headButting kicking slewFooting buttEnding spearing
     blockerPunch dangerousAction`,
  ).map((type) => ({ ...type, sendsOff: true })),
  ...typesOf(
    'misconduct',
    `misconduct verbalAbuse officialsCrease shootingPuckAway abusiveLanguage inciting equipmentWarning
     benchProtest`,
  ),
  ...typesOf(
    'gameMisconduct',
    `gameMisconduct thirdPlayerIn leavingBench physicalAbuse obscenity discrimination spitting biting
     spectatorAltercation`,
  ),
];
