/** A card with no `scene` shows the portrait collage. */
export const WELCOME_CARDS = [
  {
    title: 'A quiet place for growing up',
    message:
      'Clear answers about your body and your feelings. Alcove is for learning. It isn’t a doctor, but it can help you know when to ask one.',
  },
  {
    scene: 'padlock',
    hue: 'blue',
    title: 'What you save stays on this phone',
    message:
      'No account, no adverts, no tracking. Anyone who opens Alcove here can see what you save. You can lock it with a PIN in Settings.',
  },
  {
    scene: 'path',
    hue: 'green',
    title: 'Go at your own pace, in your own way',
    message:
      'You can skip anything. Read what you like when you feel ready, and leave the rest for another day. There’s no rush, and no right order.',
  },
];
