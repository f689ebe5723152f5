export const MIN_MOOD = 1;
export const MAX_MOOD = 5;
export const MAX_CHECK_IN_NOTE_LENGTH = 300;
export const RECENT_DAY_COUNT = 14;

/** Keyed by the values of `moodCheckIns.mood`. */
export const MOOD_LABELS = { 1: 'Awful', 2: 'Low', 3: 'Okay', 4: 'Good', 5: 'Great' };

export const MOODS = Object.keys(MOOD_LABELS).map(Number);

export const EMOTION_TAG_LABELS = {
  happy: 'Happy',
  calm: 'Calm',
  excited: 'Excited',
  proud: 'Proud',
  tired: 'Tired',
  worried: 'Worried',
  sad: 'Sad',
  angry: 'Angry',
  lonely: 'Lonely',
  embarrassed: 'Embarrassed',
  confused: 'Mixed up',
};

export const TOPIC_TAG_LABELS = {
  school: 'School',
  friends: 'Friends',
  family: 'Family',
  body: 'My body',
  period: 'My period',
  sleep: 'Sleep',
  online: 'Being online',
  hobbies: 'Hobbies',
};

/** Keyed by the elements of `moodCheckIns.tags`. */
export const MOOD_TAG_LABELS = { ...EMOTION_TAG_LABELS, ...TOPIC_TAG_LABELS };
