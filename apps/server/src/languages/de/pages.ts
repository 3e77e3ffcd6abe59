import type { Pages } from '../texts.ts';

const RULES = `Hier zeigen Menschen ihr Zuhause, samt Unordnung. Diese Regeln sorgen dafür, dass sich das sicher anfühlt. Sie gelten für Beiträge, Kommentare, Fotos, Namen und Profile.

## Sei freundlich

Mach anderen Mut. Gib Rat, wenn danach gefragt wird. Spotte nie über ein Zuhause oder den Menschen, der darin lebt.

## Privates bleibt privat

Sieh dir ein Foto an, bevor du es postest. Lass Adressen, Dokumente und die Gesichter anderer weg, und gib nie weiter, was jemand anderes geteilt hat.

## Teile, was dir gehört

Poste deine eigenen Worte und Fotos. Keine Werbung, keine Verkäufe, und gib dich nicht als jemand anderes aus.

## Was nie erlaubt ist

Wir dulden keine Belästigung, keine Drohungen, keinen Hass, keine sexuellen Inhalte, nichts, was einem Kind schadet oder es ausbeutet, und nichts Gesetzwidriges.

## Wenn eine Regel gebrochen wird

Wähle „Melden“ im Menü des Beitrags, Kommentars oder Profils. Die betroffene Person erfährt nicht, von wem die Meldung kam. Die Redaktion kann Inhalte ausblenden und Mitglieder für die Community sperren. Gesperrte Mitglieder behalten ihre Checklisten und Fotos.

Wenn du meinst, dass die Redaktion falsch liegt, [melde dich](/pages/contact).`;

const PRIVACY = `Diese App zeigt keine Werbung und hat keine Tracker. Deine Daten liegen auf deinen Geräten und auf diesem Server. Die Handy-App nimmt sie von den Sicherungen des Handys aus, etwa denen bei iCloud oder Google.

## Was andere Mitglieder nicht sehen

Deine E-Mail-Adresse, Checklisten, Notizen und die Fotos zu deinen Aufgaben. Aus jedem Foto werden vor dem Speichern der Ort und andere verborgene Angaben entfernt.

## Was Mitglieder sehen

Deinen Namen, dein Bild und deinen Text unter „Über mich“, deine abgeschlossenen Kategorien, wem du folgst und wer dir folgt, sowie deine Beiträge, Kommentare und deinen Zuspruch. Auch deine Ziele, sofern du sie nicht privat stellst. Ein Foto sehen andere nur, wenn du es postest oder zu deinem Profilbild machst.

## Wer sonst Zugriff hat

- Gäste, die du zum gemeinsamen Aufräumen einlädst, sehen die Checklisten, Notizen, Fotos zu Aufgaben, Aufräumrunden und Tüten dieser Reise, bis sie gehen oder du sie entfernst. Dein Abschiedsalbum und deine E-Mail-Adresse sehen sie nie.
- Die Redaktion sieht, was gemeldet, zur Prüfung zurückgehalten oder ausgeblendet wurde, und wer es gemeldet hat.
- Wer diesen Server betreibt, kann auf alles zugreifen, was er speichert. Die Daten sind nicht Ende-zu-Ende-verschlüsselt.
- E-Mails laufen über den E-Mail-Anbieter dieses Servers.
- Wenn du Mitteilungen erlaubst, laufen sie über Apple, Google oder den Hersteller deines Browsers. Sie enthalten nie deine Notizen.
- Wenn du den Kalender einschaltest, kann jeder, der seine Adresse hat, etwa dein Kalenderanbieter, die Namen und Termine deiner offenen Aufgaben und Tüten lesen.

## Was für den Betrieb gespeichert wird

Deine Zeitzone, deine Sprache und deine Einstellungen für Erinnerungen. Für jedes angemeldete Gerät sein Name, wann es zuletzt benutzt wurde und seine Adresse für Mitteilungen. Deine Netzwerkadresse für einige Stunden nach einer Anmeldung, um Missbrauch zu begrenzen.

Wenn du dein Konto löschst oder deine Adresse änderst, während deine Teilnahme an der Community ausgesetzt ist, wird ein Jahr lang ein unlesbarer Code aus der Adresse aufbewahrt (ein Hash mit Schlüssel). Er dient nur dazu, auch für ein neues Konto mit dieser Adresse die Teilnahme auszusetzen. Die Redaktion kann ihn entfernen.

## Was du tun kannst

In den Einstellungen kannst du alles als eine Datei herunterladen, deine Adresse ändern, Geräte abmelden und [dein Konto löschen](/pages/delete-account). Aufgaben und Fotos, die du löschst, werden nach 30 Tagen vom Server entfernt. Was entfernt ist, verschwindet binnen weiterer 28 Tage aus den automatischen Sicherungen des Servers. Kann der Server keine neuen Sicherungen anlegen, behält er die letzte länger, aber ohne gelöschte Konten.

Für alles andere [melde dich](/pages/contact).`;

const DELETE_ACCOUNT = `Du kannst dein Konto in der App löschen oder im Browser, ohne etwas zu installieren.

1. Öffne die [Einstellungen](/settings) und melde dich an, falls du dazu aufgefordert wirst.
2. Wenn du deine Notizen und Fotos behalten willst, lade zuerst deine Daten herunter.
3. Wähle „Konto löschen“ und bestätige.

## Was passiert

Sofort werden alle Geräte abgemeldet, und andere Mitglieder sehen dich nicht mehr. Innerhalb eines Tages, meist binnen Minuten, werden dein Profil, deine Checklisten, Notizen, Fotos, Beiträge und Kommentare vom Server entfernt. Eine E-Mail sagt dir, wann das erledigt ist.

Das lässt sich nicht rückgängig machen. Du kannst dieselbe Adresse sofort für ein neues Konto verwenden.

## Was bleibt

Ein Jahr lang bewahrt der Server unlesbare Codes auf, die nur besagen, dass ein Konto gelöscht wurde, damit deine anderen Geräte ihre Kopien bei der nächsten Verbindung löschen. War deine Teilnahme an der Community ausgesetzt, bleibt außerdem ein Jahr lang ein unlesbarer Code aus deiner Adresse, und die Aussetzung gilt auch für ein neues Konto mit dieser Adresse. Das Protokoll der Redaktion hält fest, dass eine Entscheidung fiel, aber nicht, über wen. Dein Konto verschwindet innerhalb von 28 Tagen aus den automatischen Sicherungen des Servers. Über jede andere Sicherung entscheidet, wer den Server betreibt.

Wenn du dich nicht mehr anmelden kannst, [schreib uns](/pages/contact).`;

function contact(email: string | undefined): string {
  const reach = email
    ? `Schreib an [${email}](mailto:${email}), wenn du eine Frage, ein Problem oder ein Anliegen zu deinen Daten hast.`
    : 'Wer diesen Server betreibt, hat keine Adresse veröffentlicht. Frag die Person, die dich eingeladen hat.';
  return `${reach}

## Zu etwas, das ein Mitglied geschrieben hat

Wähle „Melden“ im Menü des Beitrags, Kommentars oder Profils. Das geht direkt an die Redaktion. Wenn jemand in Gefahr ist, wähle zuerst den örtlichen Notruf.

## Zu deinem Konto

Schreib von der Adresse, mit der du dich anmeldest, und schicke nie einen Anmeldecode oder Anmeldelink mit. Du kannst auch selbst deine Daten herunterladen oder [dein Konto löschen](/pages/delete-account).`;
}

export const pages: Pages = (contactEmail) => ({
  rules: { title: 'Community-Regeln', markdown: RULES },
  privacy: { title: 'Datenschutz', markdown: PRIVACY },
  contact: { title: 'Kontakt', markdown: contact(contactEmail) },
  'delete-account': { title: 'Dein Konto löschen', markdown: DELETE_ACCOUNT },
});
