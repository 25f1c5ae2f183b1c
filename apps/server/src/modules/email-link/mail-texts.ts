import type { LanguageCode } from '../../pipeline/languages.js';

interface MailTexts {
  codeSubject: string;
  codeIntroduction: string;
  codeNotice: string;
  signInSubject: string;
  signInNotice: string;
}

export const MAIL_TEXTS: Record<LanguageCode, MailTexts> = {
  de: {
    codeSubject: 'Ihr Code für Klarblatt',
    codeIntroduction: 'Geben Sie diesen Code in der Klarblatt-App ein:',
    codeNotice:
      'Er gilt 10 Minuten. Geben Sie ihn niemandem weiter. Wenn Sie keinen Code angefordert haben, können Sie diese E-Mail ignorieren.',
    signInSubject: 'Neue Anmeldung bei Klarblatt',
    signInNotice:
      'Ein weiteres Gerät hat sich bei Ihrem Klarblatt-Konto angemeldet. Wenn Sie das nicht waren, melden Sie in den Einstellungen der App die anderen Geräte ab und ändern Sie das Passwort Ihres E-Mail-Postfachs.',
  },
  en: {
    codeSubject: 'Your Klarblatt code',
    codeIntroduction: 'Enter this code in the Klarblatt app:',
    codeNotice:
      'It is valid for 10 minutes. Do not give it to anyone. If you did not ask for a code, you can ignore this e-mail.',
    signInSubject: 'New sign-in to Klarblatt',
    signInNotice:
      'Another device has signed in to your Klarblatt account. If this was not you, sign out the other devices in the app’s settings and change your e-mail password.',
  },
  tr: {
    codeSubject: 'Klarblatt kodunuz',
    codeIntroduction: 'Bu kodu Klarblatt uygulamasına girin:',
    codeNotice:
      'Kod 10 dakika geçerlidir. Kimseyle paylaşmayın. Kod istemediyseniz bu e-postayı dikkate almayabilirsiniz.',
    signInSubject: 'Klarblatt hesabınıza yeni giriş',
    signInNotice:
      'Klarblatt hesabınıza başka bir cihazdan giriş yapıldı. Bu siz değilseniz uygulamanın ayarlarından diğer cihazların oturumunu kapatın ve e-posta şifrenizi değiştirin.',
  },
  fr: {
    codeSubject: 'Votre code Klarblatt',
    codeIntroduction: 'Saisissez ce code dans l’application Klarblatt :',
    codeNotice:
      'Il est valable 10 minutes. Ne le communiquez à personne. Si vous n’avez pas demandé de code, vous pouvez ignorer cet e-mail.',
    signInSubject: 'Nouvelle connexion à Klarblatt',
    signInNotice:
      'Un autre appareil s’est connecté à votre compte Klarblatt. Si ce n’était pas vous, déconnectez les autres appareils dans les réglages de l’application et changez le mot de passe de votre messagerie.',
  },
  ar: {
    codeSubject: 'رمزك في Klarblatt',
    codeIntroduction: 'أدخل هذا الرمز في تطبيق Klarblatt:',
    codeNotice:
      'الرمز صالح لمدة 10 دقائق. لا تعطه لأي شخص. إذا لم تطلب رمزًا، يمكنك تجاهل هذه الرسالة.',
    signInSubject: 'تسجيل دخول جديد إلى Klarblatt',
    signInNotice:
      'سجّل جهاز آخر الدخول إلى حسابك في Klarblatt. إذا لم تكن أنت، فسجّل خروج الأجهزة الأخرى من إعدادات التطبيق وغيّر كلمة مرور بريدك الإلكتروني.',
  },
  es: {
    codeSubject: 'Su código de Klarblatt',
    codeIntroduction: 'Introduzca este código en la aplicación Klarblatt:',
    codeNotice:
      'Es válido durante 10 minutos. No se lo dé a nadie. Si no ha pedido ningún código, puede ignorar este correo.',
    signInSubject: 'Nuevo inicio de sesión en Klarblatt',
    signInNotice:
      'Otro dispositivo ha iniciado sesión en su cuenta de Klarblatt. Si no ha sido usted, cierre la sesión de los demás dispositivos en los ajustes de la aplicación y cambie la contraseña de su correo.',
  },
  it: {
    codeSubject: 'Il suo codice Klarblatt',
    codeIntroduction: 'Inserisca questo codice nell’app Klarblatt:',
    codeNotice:
      'È valido per 10 minuti. Non lo comunichi a nessuno. Se non ha richiesto un codice, può ignorare questa e-mail.',
    signInSubject: 'Nuovo accesso a Klarblatt',
    signInNotice:
      'Un altro dispositivo ha effettuato l’accesso al suo account Klarblatt. Se non riconosce questo accesso, disconnetta gli altri dispositivi dalle impostazioni dell’app e cambi la password della sua e-mail.',
  },
  pl: {
    codeSubject: 'Twój kod do Klarblatt',
    codeIntroduction: 'Wpisz ten kod w aplikacji Klarblatt:',
    codeNotice:
      'Kod jest ważny przez 10 minut. Nie podawaj go nikomu. Jeśli prośba o kod nie pochodzi od Ciebie, zignoruj tę wiadomość.',
    signInSubject: 'Nowe logowanie do Klarblatt',
    signInNotice:
      'Na Twoje konto Klarblatt zalogowano się z innego urządzenia. Jeśli to nie Ty, wyloguj inne urządzenia w ustawieniach aplikacji i zmień hasło do poczty.',
  },
  ru: {
    codeSubject: 'Ваш код для Klarblatt',
    codeIntroduction: 'Введите этот код в приложении Klarblatt:',
    codeNotice:
      'Код действует 10 минут. Никому его не сообщайте. Если вы не запрашивали код, не обращайте внимания на это письмо.',
    signInSubject: 'Новый вход в Klarblatt',
    signInNotice:
      'В вашу учётную запись Klarblatt вошли с другого устройства. Если это были не вы, завершите сеансы на других устройствах в настройках приложения и смените пароль от почты.',
  },
  uk: {
    codeSubject: 'Ваш код для Klarblatt',
    codeIntroduction: 'Введіть цей код у застосунку Klarblatt:',
    codeNotice:
      'Код діє 10 хвилин. Нікому його не повідомляйте. Якщо ви не запитували код, не зважайте на цей лист.',
    signInSubject: 'Новий вхід у Klarblatt',
    signInNotice:
      'У ваш обліковий запис Klarblatt увійшли з іншого пристрою. Якщо це були не ви, завершіть сеанси на інших пристроях у налаштуваннях застосунку та змініть пароль до пошти.',
  },
  ro: {
    codeSubject: 'Codul dumneavoastră Klarblatt',
    codeIntroduction: 'Introduceți acest cod în aplicația Klarblatt:',
    codeNotice:
      'Este valabil 10 minute. Nu îl dați nimănui. Dacă nu ați cerut un cod, puteți ignora acest e-mail.',
    signInSubject: 'Conectare nouă la Klarblatt',
    signInNotice:
      'Un alt dispozitiv s-a conectat la contul dumneavoastră Klarblatt. Dacă nu ați fost dumneavoastră, deconectați celelalte dispozitive din setările aplicației și schimbați parola de e-mail.',
  },
  el: {
    codeSubject: 'Ο κωδικός σας για το Klarblatt',
    codeIntroduction: 'Πληκτρολογήστε αυτόν τον κωδικό στην εφαρμογή Klarblatt:',
    codeNotice:
      'Ισχύει για 10 λεπτά. Μην τον δώσετε σε κανέναν. Αν δεν ζητήσατε κωδικό, μπορείτε να αγνοήσετε αυτό το μήνυμα.',
    signInSubject: 'Νέα σύνδεση στο Klarblatt',
    signInNotice:
      'Μια άλλη συσκευή συνδέθηκε στον λογαριασμό σας στο Klarblatt. Αν δεν ήσασταν εσείς, αποσυνδέστε τις άλλες συσκευές από τις ρυθμίσεις της εφαρμογής και αλλάξτε τον κωδικό του e-mail σας.',
  },
  hr: {
    codeSubject: 'Vaš kod za Klarblatt',
    codeIntroduction: 'Unesite ovaj kod u aplikaciju Klarblatt:',
    codeNotice:
      'Vrijedi 10 minuta. Nemojte ga nikome davati. Ako niste zatražili kod, možete zanemariti ovu poruku.',
    signInSubject: 'Nova prijava u Klarblatt',
    signInNotice:
      'Drugi uređaj prijavio se na vaš račun za Klarblatt. Ako to niste bili vi, odjavite ostale uređaje u postavkama aplikacije i promijenite lozinku e-pošte.',
  },
  fa: {
    codeSubject: 'کد شما برای Klarblatt',
    codeIntroduction: 'این کد را در برنامهٔ Klarblatt وارد کنید:',
    codeNotice:
      'این کد ۱۰ دقیقه اعتبار دارد. آن را به هیچ‌کس ندهید. اگر کدی درخواست نکرده‌اید، می‌توانید این ایمیل را نادیده بگیرید.',
    signInSubject: 'ورود جدید به Klarblatt',
    signInNotice:
      'دستگاه دیگری وارد حساب Klarblatt شما شده است. اگر شما نبوده‌اید، در تنظیمات برنامه دستگاه‌های دیگر را از حساب خارج کنید و رمز ایمیل خود را تغییر دهید.',
  },
  pt: {
    codeSubject: 'O seu código Klarblatt',
    codeIntroduction: 'Introduza este código na aplicação Klarblatt:',
    codeNotice:
      'É válido durante 10 minutos. Não o dê a ninguém. Se não pediu um código, pode ignorar este e-mail.',
    signInSubject: 'Novo início de sessão no Klarblatt',
    signInNotice:
      'Outro dispositivo iniciou sessão na sua conta Klarblatt. Se não reconhece este acesso, termine a sessão dos outros dispositivos nas definições da aplicação e altere a palavra-passe do seu e-mail.',
  },
};
