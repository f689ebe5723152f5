import { insertRecords } from '@/db/records';
import { updateCharacter } from '@/db/repositories/character';
import { getSettings, updateSettings } from '@/db/repositories/settings';
import { buildSampleRecords, SAMPLE_PROFILES } from '@/dev/samples/buildSampleRecords';
import { getLocalDate } from '@/lib/dates';

/** `sampleName` is 'onboarding', 'empty' or a key of SAMPLE_PROFILES. */
export async function seedSample(sql, { sampleName, textScale }) {
  if ((await getSettings(sql)).onboarded) {
    return;
  }
  await updateSettings(sql, { onboarded: sampleName !== 'onboarding', textScale });

  const profile = SAMPLE_PROFILES[sampleName];
  if (profile) {
    await updateCharacter(sql, { nickname: 'Zee' });
    await insertRecords(sql, buildSampleRecords(profile, getLocalDate(Date.now())));
  }
}
