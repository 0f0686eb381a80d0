/** Each question, and its prepared follow-up. Answers are stored under these keys. */
export const questions = {
  childhood: {
    home: [
      'What do you remember of the first place where you lived?',
      'Which sound or smell takes you straight back there?',
    ],
    care: [
      'Who looked after you when you were small?',
      'What is something that person always said or did?',
    ],
    outside: [
      'What did you see when you stepped out of the door?',
      'Who were you likely to meet on the way?',
    ],
    food: ['What did you eat on an ordinary day?', 'What was it like around you at mealtimes?'],
    play: ['What did you do when nobody told you what to do?', 'Who was with you, if anyone?'],
    learning: [
      'Tell me about someone who taught you something as a child.',
      'When has that come back to you since?',
    ],
    trouble: ['Tell me about a time you got into trouble.', 'What happened afterwards?'],
    day: [
      'Which day from those years can you still see clearly?',
      'Why do you think that day has stayed with you?',
    ],
    hard: ['What was hard about being young in those days?', 'What helped you through it?'],
    grown: [
      'When did you first feel that you were no longer a child?',
      'What changed for you after that?',
    ],
  },
  work: {
    dream: ['What did you want to be when you were young?', 'What became of that wish?'],
    first: [
      'What was the first work you did, paid or unpaid?',
      'What do you remember of the very first day?',
    ],
    path: [
      'How did you come to the work that filled most of your days?',
      'Which other road might you have taken?',
    ],
    day: [
      'Take me through an ordinary working day, from the moment you got up.',
      'Which part of the day did you like best?',
    ],
    skill: ['What did you become really good at?', 'How would you show a beginner how it is done?'],
    people: [
      'Who do you remember best from your working days?',
      'Which story do you like to tell about that person?',
    ],
    wrong: ['Tell me about a day when everything went wrong.', 'How did it end?'],
    money: ['How did you get by when money was short?', 'What did you go without?'],
    change: ['How did your work change over the years?', 'What do you miss about the old way?'],
    proud: ['Which piece of work are you proudest of?', 'What did it ask of you?'],
  },
  love: {
    first: ['Who first made you feel that you mattered?', 'How did that person show it?'],
    friend: [
      'Tell me about a friend who has meant a lot to you.',
      'What did you like doing together?',
    ],
    meeting: [
      'Think of someone you have loved. How did that person come into your life?',
      'What did you notice first?',
    ],
    young: [
      'How did people get to know each other when you were young?',
      'What was that like for you?',
    ],
    together: [
      'Which day with someone dear would you like to live again?',
      'Which moment of it do you see most clearly?',
    ],
    small: [
      'What small thing do you do to show someone that you care?',
      'Where did you learn that?',
    ],
    quarrel: [
      'Tell me about a time you disagreed with someone you cared for.',
      'How do you look back on it now?',
    ],
    keepsake: ['Which object or song reminds you of someone?', 'What is the story behind it?'],
    missing: ['Who do you miss?', 'What would you like to tell that person today?'],
    learned: [
      'What do you know about love now that you did not know at twenty?',
      'What taught you that?',
    ],
  },
  advice: {
    given: ['What is the best advice you were ever given?', 'When did you need it most?'],
    younger: [
      'What would you say to yourself at eighteen?',
      'What was happening in your life then?',
    ],
    choice: ['Which decision changed your life the most?', 'How did you make up your mind?'],
    mistake: ['Which mistake taught you something?', 'What did you do differently afterwards?'],
    hard: ['What has kept you going in hard times?', 'Tell me about a time when it helped.'],
    mind: ['What have you changed your mind about?', 'What made you see it differently?'],
    joy: ['What makes an ordinary day a good one?', 'When did you last have such a day?'],
    keep: ['Which habit or custom do you hope will be carried on?', 'How did it begin?'],
    remember: ['What would you like people to remember about you?', 'Which story shows that best?'],
    message: [
      'What would you like to say to someone who hears this in fifty years?',
      'Is there anything I have not asked that you would like to tell?',
    ],
  },
};
