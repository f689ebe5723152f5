export const EDUCATION_NOTICE = 'Alcove is for learning. It is not medical advice.';

export const VISIBILITY_NOTICE =
  'Alcove sends nothing to anyone. Anyone who can open the app can see what you save here.';
