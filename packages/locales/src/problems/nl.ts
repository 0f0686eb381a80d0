import type { problems as english } from './en';

export const problems: typeof english = {
  field: {
    required: 'Vul dit nog in.',
    too_long: 'Dit is te lang. Er is plaats voor {{max}} tekens.',
    bad_email: 'Typ een volledig e-mailadres, zoals anna@example.com.',
    own_address: 'Dat is uw eigen adres. Kies iemand anders.',
    named_twice: 'Dit adres staat al in de lijst.',
    not_the_same: 'Dit is niet helemaal hetzelfde. Typ het zoals het hier staat.',
    bad_code: 'De code heeft zes cijfers.',
    bad_address: 'Typ het adres van de server, zoals paleis.example.com.',
    bad_date: 'Die datum begrijpen we niet. Schrijf bijvoorbeeld 1962, juli 1962 of 14 juli 1962.',
    bad_year: 'Schrijf het jaar met vier cijfers, zoals 1938. Het mag niet in de toekomst liggen.',
    years_reversed: 'Dit ligt vóór het geboortejaar.',
    unclear_order:
      'Beide getallen kunnen de maand zijn. Schrijf de maand voluit, zoals 3 april 1962.',
    unclear_century: 'Schrijf het jaar met vier cijfers, zoals 1962.',
  },
  problem: {
    network: 'Het paleis is niet bereikbaar. Controleer uw verbinding en probeer het opnieuw.',
    invalid_input: 'Er klopt iets niet. Kijk na wat u hebt getypt.',
    sign_in_invalid:
      'Deze code of link klopt niet of is al gebruikt. Kijk hem na of vraag een nieuwe aan.',
    sign_in_expired: 'Deze code of link is verlopen. Vraag een nieuwe aan.',
    passkey_unknown: 'Deze passkey opent hier geen account meer. Log in met uw e-mailadres.',
    passkey_failed: 'De passkey werkte niet. Probeer het opnieuw. Inloggen per e-mail kan altijd.',
    passkey_exists: 'Dit apparaat heeft al een passkey voor uw account.',
    too_many_passkeys: 'Een account kan 20 passkeys hebben. Haal er eerst een weg.',
    signed_out: 'U bent uitgelogd. Log opnieuw in.',
    no_access: 'Dit is er niet meer, of het is niet met u gedeeld.',
    not_allowed: 'Dat mag u hier niet doen. Vraag het de eigenaar van het paleis.',
    not_found: 'We kunnen dit niet vinden. Misschien is het verwijderd.',
    room_full:
      'Deze kamer is vol: alle {{slots}} plekken zijn bezet. Voeg een kamer toe of kies een andere.',
    not_empty: 'Hier hangen herinneringen. Verwijderen kan pas als het leeg is.',
    bin_full:
      '‘Onlangs verwijderd’ is vol. De oudste herinneringen moeten eerst voorgoed worden gewist, en dat kan alleen de eigenaar van het paleis.',
    last_wing: 'Een paleis heeft minstens één vleugel nodig. Deze kunt u dus niet verwijderen.',
    version_conflict: 'Deze herinnering is gewijzigd terwijl u schreef. Uw tekst is er nog.',
    upload_incomplete: 'Het bestand is niet helemaal aangekomen. Probeer het opnieuw.',
    quota_exceeded:
      'Het paleis heeft te weinig opslagruimte voor dit bestand. Verwijder een herinnering, of vraag de beheerder van de server om het Keeper-abonnement.',
    file_too_large:
      'Dit bestand is te groot. Een foto mag hoogstens 25 MB zijn, een video of spraakbericht 500 MB.',
    file_empty: 'Dit bestand is leeg. Kies een ander.',
    file_unsupported:
      'Dit soort bestand kan hier niet worden gebruikt. Kies een foto, een video, of een geluidsopname voor een spraakbericht.',
    file_damaged: 'Dit bestand is beschadigd of onvolledig. Probeer een andere kopie.',
    file_too_long: 'Dit duurt te lang. Een video mag 5 minuten duren, een spraakbericht 10.',
    too_many_pixels: 'Deze foto heeft te veel pixels. Kies een kleinere kopie.',
    years_reversed: 'Het jaar van overlijden ligt vóór het geboortejaar.',
    keeper_only: 'Dit hoort bij het Keeper-abonnement.',
    too_many_interviews: 'In dit paleis passen niet meer interviews.',
    too_many_people:
      'Dat zijn te veel personen. Bij een herinnering passen er 100, in een paleis 2.000.',
    relation_self: 'Niemand kan familie of vriend van zichzelf zijn.',
    relation_cycle:
      'Dan zou iemand zijn eigen voorouder zijn. Kijk na wie de ouder is en wie het kind.',
    relation_conflict:
      'Ze zijn al familie op een manier die dit uitsluit. Haal die band eerst weg.',
    portrait_not_photo: 'Een portret moet een foto zijn. Kies een ander bestand.',
    invite_self: 'Dat bent u zelf. Als eigenaar kunt u al in elke kamer komen.',
    legacy_self: 'Dat is uw eigen adres. Kies iemand anders.',
    legacy_not_active: 'Dit nalatenschapsplan is niet actief, dus er valt niets te bevestigen.',
    too_many_namings: 'U hebt vandaag al veel personen gekozen. Probeer het morgen opnieuw.',
    invite_corridor:
      'Een gang heeft geen eigen bezoekers. Nodig iemand uit voor een kamer; de gang hoort er dan bij.',
    invite_other_address:
      'Deze uitnodiging is voor een ander e-mailadres. Log in met het adres waarnaar ze is verstuurd.',
    invite_expired: 'Deze uitnodiging is verlopen. Vraag om een nieuwe uitnodiging.',
    invite_closed:
      'Deze uitnodiging is al gebruikt of ingetrokken. Vraag om een nieuwe uitnodiging.',
    too_many_invites: 'U hebt vandaag veel uitnodigingen verstuurd. Probeer het morgen opnieuw.',
    rate_limited: 'Dat waren veel pogingen. Wacht een paar minuten en probeer het opnieuw.',
    internal: 'Er ging bij ons iets mis. Probeer het opnieuw.',
    mail_failed: 'De e-mail kon niet worden verstuurd. Probeer het zo opnieuw.',
    busy: 'Het is druk in het paleis. Probeer het zo opnieuw.',
  },
};
