import type { questions as english } from './en';

export const questions: typeof english = {
  childhood: {
    home: [
      'Wat weet u nog van de eerste plek waar u woonde?',
      'Welk geluid of welke geur brengt u er meteen naar terug?',
    ],
    care: ['Wie zorgde er voor u toen u klein was?', 'Wat zei of deed diegene altijd?'],
    outside: ['Wat zag u als u de deur uit stapte?', 'Wie kwam u onderweg zoal tegen?'],
    food: ['Wat at u op een doordeweekse dag?', 'Hoe ging het eraan toe onder het eten?'],
    play: [
      'Wat deed u het liefst als u even niets hoefde?',
      'Wie was er dan bij, of was u liever alleen?',
    ],
    learning: [
      'Vertel eens over iemand van wie u als kind iets hebt geleerd.',
      'Wanneer hebt u daar later nog aan gedacht?',
    ],
    trouble: ['Vertel eens over een keer dat u op uw kop kreeg.', 'Hoe liep dat af?'],
    day: [
      'Welke dag uit die jaren ziet u nog helder voor u?',
      'Waarom is juist die dag u bijgebleven, denkt u?',
    ],
    hard: ['Wat was er moeilijk aan jong zijn in die tijd?', 'Wat hielp u erdoorheen?'],
    grown: [
      'Wanneer merkte u voor het eerst dat u geen kind meer was?',
      'Wat werd er daarna anders voor u?',
    ],
  },
  work: {
    dream: ['Wat wilde u vroeger worden?', 'Wat is er van die wens terechtgekomen?'],
    first: [
      'Wat was het eerste werk dat u deed, betaald of onbetaald?',
      'Wat weet u nog van de allereerste dag?',
    ],
    path: [
      'Hoe bent u terechtgekomen in het werk dat u het langst hebt gedaan?',
      'Welke andere kant had u op kunnen gaan?',
    ],
    day: [
      'Neem me eens mee door een gewone werkdag, vanaf het opstaan.',
      'Wat vond u het fijnste moment van de dag?',
    ],
    skill: ['Waar bent u echt goed in geworden?', 'Hoe zou u het een beginner voordoen?'],
    people: [
      'Wie is u uit uw werkzame jaren het meest bijgebleven?',
      'Welk verhaal vertelt u graag over diegene?',
    ],
    wrong: ['Vertel eens over een dag waarop alles misging.', 'Hoe is het afgelopen?'],
    money: ['Hoe redde u zich als er weinig geld was?', 'Wat moest u zich ontzeggen?'],
    change: [
      'Hoe is uw werk in de loop der jaren veranderd?',
      'Wat mist u van hoe het vroeger ging?',
    ],
    proud: ['Op welk werk bent u het meest trots?', 'Wat heeft het van u gevraagd?'],
  },
  love: {
    first: ['Wie gaf u voor het eerst het gevoel dat u ertoe deed?', 'Waaraan merkte u dat?'],
    friend: [
      'Vertel eens over een vriendschap die veel voor u heeft betekend.',
      'Wat deed u graag samen?',
    ],
    meeting: [
      'Denk eens aan iemand van wie u hebt gehouden. Hoe kwam diegene in uw leven?',
      'Wat viel u als eerste op?',
    ],
    young: ['Hoe leerden mensen elkaar kennen toen u jong was?', 'Hoe was dat voor u?'],
    together: [
      'Welke dag met een dierbare zou u nog eens willen beleven?',
      'Welk moment ziet u het scherpst voor u?',
    ],
    small: ['Met welk klein gebaar laat u merken dat u om iemand geeft?', 'Van wie hebt u dat?'],
    quarrel: [
      'Vertel eens over een keer dat u het oneens was met iemand om wie u gaf.',
      'Hoe kijkt u daar nu op terug?',
    ],
    keepsake: [
      'Welk voorwerp of welk liedje doet u aan iemand denken?',
      'Welk verhaal zit daarachter?',
    ],
    missing: ['Wie mist u?', 'Wat zou u diegene vandaag willen vertellen?'],
    learned: [
      'Wat weet u nu over de liefde dat u op uw twintigste nog niet wist?',
      'Waardoor hebt u dat geleerd?',
    ],
  },
  advice: {
    given: [
      'Wat is de beste raad die u ooit hebt gekregen?',
      'Wanneer had u die het hardst nodig?',
    ],
    younger: [
      'Wat zou u willen zeggen tegen uw achttienjarige ik?',
      'Wat speelde er toen in uw leven?',
    ],
    choice: ['Welk besluit heeft uw leven het meest veranderd?', 'Hoe hebt u de knoop doorgehakt?'],
    mistake: ['Van welke fout hebt u iets geleerd?', 'Wat deed u daarna anders?'],
    hard: [
      'Wat hield u op de been in moeilijke tijden?',
      'Vertel eens over een keer dat dat hielp.',
    ],
    mind: ['Waarover bent u anders gaan denken?', 'Waardoor kwam dat?'],
    joy: ['Wat maakt een gewone dag tot een goede dag?', 'Wanneer had u voor het laatst zo’n dag?'],
    keep: ['Welke gewoonte of traditie mag van u nooit verdwijnen?', 'Hoe is die ooit begonnen?'],
    remember: ['Wat hoopt u dat mensen van u onthouden?', 'Welk verhaal laat dat het beste zien?'],
    message: [
      'Wat wilt u zeggen tegen iemand die dit over vijftig jaar hoort?',
      'Is er iets wat ik niet heb gevraagd en wat u nog wilt vertellen?',
    ],
  },
};
