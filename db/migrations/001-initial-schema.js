// A released migration is immutable, so this file imports no constant that could change.

const ID_COLUMN = 'id TEXT PRIMARY KEY DEFAULT (lower(hex(randomblob(16))))';
const SINGLETON_ID_COLUMN = 'id INTEGER PRIMARY KEY CHECK (id = 1)';

// `x IS date(x)` holds only for NULL and for a valid YYYY-MM-DD string.
export const INITIAL_SCHEMA_SQL = `
  CREATE TABLE settings (
    ${SINGLETON_ID_COLUMN},
    onboarded INTEGER NOT NULL CHECK (onboarded IN (0, 1)),
    textScale TEXT NOT NULL CHECK (textScale IN ('s', 'm', 'l', 'xl')),
    theme TEXT NOT NULL CHECK (theme IN ('system', 'light', 'dark')),
    reduceMotion INTEGER NOT NULL CHECK (reduceMotion IN (0, 1)),
    haptics INTEGER NOT NULL CHECK (haptics IN (0, 1)),
    weekStart TEXT NOT NULL CHECK (weekStart IN ('monday', 'sunday')),
    helpCountry TEXT CHECK (helpCountry GLOB '[A-Z][A-Z]'),
    showEstimateOnHome INTEGER NOT NULL CHECK (showEstimateOnHome IN (0, 1)),
    lockEnabled INTEGER NOT NULL CHECK (lockEnabled IN (0, 1)),
    biometrics INTEGER NOT NULL CHECK (biometrics IN (0, 1))
  ) STRICT;

  CREATE TABLE character (
    ${SINGLETON_ID_COLUMN},
    skinTone TEXT NOT NULL,
    hairStyle TEXT NOT NULL,
    hairColour TEXT NOT NULL,
    outfit TEXT NOT NULL,
    accessory TEXT NOT NULL,
    nickname TEXT NOT NULL CHECK (length(nickname) <= 20)
  ) STRICT;

  CREATE TABLE periods (
    ${ID_COLUMN},
    startDate TEXT NOT NULL UNIQUE CHECK (startDate IS date(startDate)),
    endDate TEXT CHECK (endDate IS date(endDate) AND endDate >= startDate),
    lastConfirmedDate TEXT
      CHECK (lastConfirmedDate IS date(lastConfirmedDate) AND lastConfirmedDate >= startDate),
    createdAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE dayLogs (
    ${ID_COLUMN},
    date TEXT NOT NULL UNIQUE CHECK (date IS date(date)),
    flow TEXT NOT NULL CHECK (flow IN ('none', 'spotting', 'light', 'medium', 'heavy')),
    discomforts TEXT NOT NULL CHECK (json_type(discomforts) = 'array'),
    note TEXT NOT NULL CHECK (length(note) <= 500),
    updatedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE guideProgress (
    guideId TEXT PRIMARY KEY,
    read INTEGER NOT NULL CHECK (read IN (0, 1)),
    readAt TEXT
  ) STRICT;

  CREATE TABLE quizAttempts (
    ${ID_COLUMN},
    guideId TEXT,
    score INTEGER NOT NULL CHECK (score BETWEEN 0 AND 10),
    takenAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX quizAttemptsByGuide ON quizAttempts (guideId, score);

  CREATE TABLE questions (
    ${ID_COLUMN},
    text TEXT NOT NULL CHECK (length(text) BETWEEN 1 AND 300),
    forWhom TEXT NOT NULL CHECK (forWhom IN ('parent', 'carer', 'nurse', 'doctor', 'other')),
    asked INTEGER NOT NULL CHECK (asked IN (0, 1)),
    createdAt TEXT NOT NULL,
    sourceCheckerId TEXT UNIQUE
  ) STRICT;

  CREATE TABLE routines (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL UNIQUE CHECK (kind IN ('morning', 'evening', 'period_day', 'weekly'))
  ) STRICT;

  CREATE TABLE routineItems (
    ${ID_COLUMN},
    routineId TEXT NOT NULL REFERENCES routines (id) ON DELETE CASCADE,
    label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 60),
    "order" INTEGER NOT NULL CHECK ("order" >= 0)
  ) STRICT;

  CREATE TABLE routineTicks (
    ${ID_COLUMN},
    itemId TEXT NOT NULL REFERENCES routineItems (id) ON DELETE CASCADE,
    periodKey TEXT NOT NULL
      CHECK (periodKey IS date(periodKey) OR periodKey GLOB '[0-9][0-9][0-9][0-9]-W[0-5][0-9]'),
    UNIQUE (itemId, periodKey)
  ) STRICT;

  CREATE TABLE moodCheckIns (
    ${ID_COLUMN},
    at TEXT NOT NULL,
    date TEXT NOT NULL CHECK (date IS date(date)),
    mood INTEGER NOT NULL CHECK (mood BETWEEN 1 AND 5),
    tags TEXT NOT NULL CHECK (json_type(tags) = 'array'),
    note TEXT NOT NULL CHECK (length(note) <= 300)
  ) STRICT;
  CREATE INDEX moodCheckInsByDate ON moodCheckIns (date, at);

  CREATE TABLE favouriteAffirmations (
    affirmationId TEXT PRIMARY KEY
  ) STRICT;

  CREATE TABLE studyTasks (
    ${ID_COLUMN},
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 80),
    subject TEXT CHECK (length(subject) BETWEEN 1 AND 40),
    due TEXT CHECK (due IS date(due)),
    done INTEGER NOT NULL CHECK (done IN (0, 1))
  ) STRICT;
  CREATE INDEX studyTasksByStatus ON studyTasks (done, due);

  CREATE TABLE focusSessions (
    ${ID_COLUMN},
    startedAt TEXT NOT NULL,
    plannedMinutes INTEGER NOT NULL CHECK (plannedMinutes > 0),
    completed INTEGER NOT NULL CHECK (completed IN (0, 1))
  ) STRICT;
  CREATE INDEX focusSessionsByStart ON focusSessions (startedAt);

  -- A running timer has a deadlineMs, a paused timer has a pausedRemainingMs, and an idle timer has no row.
  -- A finished timer has a pausedRemainingMs of 0.
  CREATE TABLE focusTimer (
    ${SINGLETON_ID_COLUMN},
    kind TEXT NOT NULL CHECK (kind IN ('focus', 'break')),
    plannedMinutes INTEGER NOT NULL CHECK (plannedMinutes > 0),
    startedAt TEXT NOT NULL,
    deadlineMs INTEGER,
    pausedRemainingMs INTEGER CHECK (pausedRemainingMs >= 0),
    CHECK ((deadlineMs IS NULL) <> (pausedRemainingMs IS NULL))
  ) STRICT;
`;
