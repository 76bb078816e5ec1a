import type { CardLanguage } from "./restroomCard";

type CardText = {
  /** The name of the language in that language. */
  name: string;
  label: string;
  headline: string;
  headline_caregiver: string;
  body: string;
  body_caregiver: string;
};

/**
 * The card's i18next resources. They are a contract because the server signs Wallet passes from
 * them. All but English are model-translated. None may name a diagnosis.
 */
export const CARD_TEXT: Record<CardLanguage, CardText> = {
  en: {
    name: "English",
    label: "Medical need",
    headline: "I need a restroom urgently.",
    headline_caregiver: "The person with me needs a restroom urgently.",
    body: "I have a chronic condition that is not contagious. I can’t wait. Thank you for your help.",
    body_caregiver:
      "They have a chronic condition that is not contagious, and can’t wait. Thank you for your help.",
  },
  cs: {
    name: "Čeština",
    label: "Zdravotní důvody",
    headline: "Potřebuji naléhavě na toaletu.",
    headline_caregiver: "Osoba, kterou doprovázím, potřebuje naléhavě na toaletu.",
    body: "Mám chronické onemocnění, které není nakažlivé. Nemohu čekat. Děkuji za pomoc.",
    body_caregiver:
      "Má chronické onemocnění, které není nakažlivé, a nemůže čekat. Děkujeme za pomoc.",
  },
  da: {
    name: "Dansk",
    label: "Medicinsk behov",
    headline: "Jeg har akut brug for et toilet.",
    headline_caregiver: "Den person, jeg ledsager, har akut brug for et toilet.",
    body: "Jeg har en kronisk sygdom, som ikke smitter. Jeg kan ikke vente. Tak for hjælpen.",
    body_caregiver:
      "Personen har en kronisk sygdom, som ikke smitter, og kan ikke vente. Tak for hjælpen.",
  },
  de: {
    name: "Deutsch",
    label: "Medizinische Gründe",
    headline: "Ich muss dringend zur Toilette.",
    headline_caregiver: "Die Person, die ich begleite, muss dringend zur Toilette.",
    body: "Ich habe eine chronische Erkrankung, die nicht ansteckend ist. Ich kann nicht warten. Danke für Ihre Hilfe.",
    body_caregiver:
      "Diese Person hat eine chronische Erkrankung, die nicht ansteckend ist, und kann nicht warten. Danke für Ihre Hilfe.",
  },
  es: {
    name: "Español",
    label: "Necesidad médica",
    headline: "Necesito usar un baño con urgencia.",
    headline_caregiver: "La persona que acompaño necesita un baño con urgencia.",
    body: "Tengo una enfermedad crónica que no es contagiosa. No puedo esperar. Gracias por su ayuda.",
    body_caregiver:
      "Tiene una enfermedad crónica que no es contagiosa y no puede esperar. Gracias por su ayuda.",
  },
  fr: {
    name: "Français",
    label: "Raison médicale",
    headline: "J’ai un besoin urgent d’aller aux toilettes.",
    headline_caregiver: "La personne que j’accompagne a un besoin urgent d’aller aux toilettes.",
    body: "J’ai une maladie chronique qui n’est pas contagieuse. Je ne peux pas attendre. Merci de votre aide.",
    body_caregiver:
      "Elle a une maladie chronique qui n’est pas contagieuse et ne peut pas attendre. Merci de votre aide.",
  },
  id: {
    name: "Indonesia",
    label: "Kebutuhan medis",
    headline: "Saya harus segera ke toilet.",
    headline_caregiver: "Orang yang saya dampingi harus segera ke toilet.",
    body: "Saya memiliki penyakit kronis yang tidak menular. Saya tidak bisa menunggu. Terima kasih atas bantuan Anda.",
    body_caregiver:
      "Ia memiliki penyakit kronis yang tidak menular dan tidak bisa menunggu. Terima kasih atas bantuan Anda.",
  },
  it: {
    name: "Italiano",
    label: "Necessità medica",
    headline: "Ho urgente bisogno di un bagno.",
    headline_caregiver: "La persona che accompagno ha urgente bisogno di un bagno.",
    body: "Ho una malattia cronica non contagiosa. Non posso aspettare. Grazie per l’aiuto.",
    body_caregiver:
      "Ha una malattia cronica non contagiosa e non può aspettare. Grazie per l’aiuto.",
  },
  nl: {
    name: "Nederlands",
    label: "Medische noodzaak",
    headline: "Ik moet dringend naar het toilet.",
    headline_caregiver: "De persoon die ik begeleid moet dringend naar het toilet.",
    body: "Ik heb een chronische aandoening die niet besmettelijk is. Ik kan niet wachten. Bedankt voor uw hulp.",
    body_caregiver:
      "Deze persoon heeft een chronische aandoening die niet besmettelijk is en kan niet wachten. Bedankt voor uw hulp.",
  },
  nb: {
    name: "Norsk",
    label: "Medisinsk behov",
    headline: "Jeg må på toalettet med en gang.",
    headline_caregiver: "Personen jeg følger, må på toalettet med en gang.",
    body: "Jeg har en kronisk sykdom som ikke er smittsom. Jeg kan ikke vente. Takk for hjelpen.",
    body_caregiver:
      "Personen har en kronisk sykdom som ikke er smittsom, og kan ikke vente. Takk for hjelpen.",
  },
  pl: {
    name: "Polski",
    label: "Potrzeba medyczna",
    headline: "Muszę pilnie skorzystać z toalety.",
    headline_caregiver: "Osoba, której towarzyszę, musi pilnie skorzystać z toalety.",
    body: "Mam przewlekłą chorobę, która nie jest zaraźliwa. Nie mogę czekać. Dziękuję za pomoc.",
    body_caregiver:
      "Ta osoba ma przewlekłą chorobę, która nie jest zaraźliwa, i nie może czekać. Dziękujemy za pomoc.",
  },
  pt: {
    name: "Português",
    label: "Necessidade médica",
    headline: "Preciso ir ao banheiro (WC) com urgência.",
    headline_caregiver: "A pessoa que acompanho precisa ir ao banheiro (WC) com urgência.",
    body: "Tenho uma doença crônica que não é contagiosa. Não posso esperar. Agradeço a sua ajuda.",
    body_caregiver:
      "Ela tem uma doença crônica que não é contagiosa e não pode esperar. Agradeço a sua ajuda.",
  },
  ro: {
    name: "Română",
    label: "Necesitate medicală",
    headline: "Am nevoie urgent la toaletă.",
    headline_caregiver: "Persoana pe care o însoțesc are nevoie urgent la toaletă.",
    body: "Am o boală cronică ce nu este contagioasă. Nu pot aștepta. Vă mulțumesc pentru ajutor.",
    body_caregiver:
      "Are o boală cronică ce nu este contagioasă și nu poate aștepta. Vă mulțumim pentru ajutor.",
  },
  fi: {
    name: "Suomi",
    label: "Terveydellinen syy",
    headline: "Minun on päästävä heti vessaan.",
    headline_caregiver: "Saattamani henkilön on päästävä heti vessaan.",
    body: "Minulla on pitkäaikaissairaus, joka ei tartu. En voi odottaa. Kiitos avusta.",
    body_caregiver:
      "Hänellä on pitkäaikaissairaus, joka ei tartu, eikä hän voi odottaa. Kiitos avusta.",
  },
  sv: {
    name: "Svenska",
    label: "Medicinskt behov",
    headline: "Jag behöver akut låna en toalett.",
    headline_caregiver: "Personen jag följer med behöver akut låna en toalett.",
    body: "Jag har en kronisk sjukdom som inte smittar. Jag kan inte vänta. Tack för hjälpen.",
    body_caregiver:
      "Personen har en kronisk sjukdom som inte smittar och kan inte vänta. Tack för hjälpen.",
  },
  vi: {
    name: "Tiếng Việt",
    label: "Lý do sức khỏe",
    headline: "Tôi cần đi vệ sinh gấp.",
    headline_caregiver: "Người đi cùng tôi cần đi vệ sinh gấp.",
    body: "Tôi mắc một bệnh mạn tính không lây. Tôi không thể chờ được. Cảm ơn sự giúp đỡ của quý vị.",
    body_caregiver:
      "Người này mắc một bệnh mạn tính không lây và không thể chờ được. Cảm ơn sự giúp đỡ của quý vị.",
  },
  tr: {
    name: "Türkçe",
    label: "Tıbbi ihtiyaç",
    headline: "Acilen tuvaleti kullanmam gerekiyor.",
    headline_caregiver: "Yanımdaki kişinin acilen tuvaleti kullanması gerekiyor.",
    body: "Bulaşıcı olmayan kronik bir hastalığım var. Bekleyemem. Yardımınız için teşekkür ederim.",
    body_caregiver:
      "Bulaşıcı olmayan kronik bir hastalığı var ve bekleyemez. Yardımınız için teşekkür ederiz.",
  },
  el: {
    name: "Ελληνικά",
    label: "Ιατρική ανάγκη",
    headline: "Χρειάζομαι επειγόντως τουαλέτα.",
    headline_caregiver: "Το άτομο που συνοδεύω χρειάζεται επειγόντως τουαλέτα.",
    body: "Έχω μια χρόνια πάθηση που δεν είναι μεταδοτική. Δεν μπορώ να περιμένω. Ευχαριστώ για τη βοήθειά σας.",
    body_caregiver:
      "Έχει μια χρόνια πάθηση που δεν είναι μεταδοτική και δεν μπορεί να περιμένει. Ευχαριστούμε για τη βοήθειά σας.",
  },
  ru: {
    name: "Русский",
    label: "По состоянию здоровья",
    headline: "Мне срочно нужно в туалет.",
    headline_caregiver: "Человеку со мной срочно нужно в туалет.",
    body: "У меня хроническое заболевание, оно не заразно. Я не могу ждать. Спасибо за помощь.",
    body_caregiver:
      "У этого человека хроническое заболевание, оно не заразно. Ждать невозможно. Спасибо за помощь.",
  },
  uk: {
    name: "Українська",
    label: "За станом здоров’я",
    headline: "Мені терміново потрібно до туалету.",
    headline_caregiver: "Людині зі мною терміново потрібно до туалету.",
    body: "У мене хронічне захворювання, воно не заразне. Я не можу чекати. Дякую за допомогу.",
    body_caregiver:
      "У цієї людини хронічне захворювання, воно не заразне. Вона не може чекати. Дякуємо за допомогу.",
  },
  he: {
    name: "עברית",
    label: "צורך רפואי",
    headline: "יש לי צורך דחוף בשירותים.",
    headline_caregiver: "לאדם שאיתי יש צורך דחוף בשירותים.",
    body: "יש לי מחלה כרונית שאינה מידבקת. אין באפשרותי לחכות. תודה על העזרה.",
    body_caregiver: "מדובר במחלה כרונית שאינה מידבקת, ואי אפשר לחכות. תודה על העזרה.",
  },
  ar: {
    name: "العربية",
    label: "حاجة طبية",
    headline: "أحتاج إلى دورة المياه بشكل عاجل.",
    headline_caregiver: "الشخص الذي معي يحتاج إلى دورة المياه بشكل عاجل.",
    body: "لديّ مرض مزمن غير معدٍ. لا أستطيع الانتظار. شكرًا لمساعدتكم.",
    body_caregiver: "لديه مرض مزمن غير معدٍ ولا يستطيع الانتظار. شكرًا لمساعدتكم.",
  },
  fa: {
    name: "فارسی",
    label: "نیاز پزشکی",
    headline: "فوراً به دستشویی نیاز دارم.",
    headline_caregiver: "همراه من فوراً به دستشویی نیاز دارد.",
    body: "من یک بیماری مزمن دارم که واگیردار نیست. نمی‌توانم صبر کنم. از کمک شما سپاسگزارم.",
    body_caregiver:
      "او یک بیماری مزمن دارد که واگیردار نیست و نمی‌تواند صبر کند. از کمک شما سپاسگزاریم.",
  },
  hi: {
    name: "हिन्दी",
    label: "चिकित्सीय ज़रूरत",
    headline: "मुझे तुरंत शौचालय जाना है।",
    headline_caregiver: "मेरे साथ वाले व्यक्ति को तुरंत शौचालय जाना है।",
    body: "मुझे एक पुरानी बीमारी है जो संक्रामक नहीं है। मेरे लिए इंतज़ार करना संभव नहीं है। मदद के लिए धन्यवाद।",
    body_caregiver:
      "इन्हें एक पुरानी बीमारी है जो संक्रामक नहीं है। इनके लिए इंतज़ार करना संभव नहीं है। मदद के लिए धन्यवाद।",
  },
  th: {
    name: "ไทย",
    label: "ความจำเป็นทางการแพทย์",
    headline: "ฉันต้องเข้าห้องน้ำด่วน",
    headline_caregiver: "คนที่มากับฉันต้องเข้าห้องน้ำด่วน",
    body: "ฉันมีโรคเรื้อรังที่ไม่ใช่โรคติดต่อ และรอไม่ได้ ขอบคุณที่ช่วยเหลือ",
    body_caregiver: "เขามีโรคเรื้อรังที่ไม่ใช่โรคติดต่อ และรอไม่ได้ ขอบคุณที่ช่วยเหลือ",
  },
  ko: {
    name: "한국어",
    label: "건강상의 이유",
    headline: "화장실을 급히 사용해야 합니다.",
    headline_caregiver: "제 동행이 화장실을 급히 사용해야 합니다.",
    body: "전염되지 않는 만성 질환이 있어 기다릴 수 없습니다. 도와주셔서 감사합니다.",
    body_caregiver:
      "이분은 전염되지 않는 만성 질환이 있어 기다릴 수 없습니다. 도와주셔서 감사합니다.",
  },
  ja: {
    name: "日本語",
    label: "健康上の理由",
    headline: "至急トイレを使わせてください。",
    headline_caregiver: "同行者に至急トイレを使わせてください。",
    body: "持病があり、待つことができません。人にうつる病気ではありません。ご協力ありがとうございます。",
    body_caregiver:
      "同行者は持病があり、待つことができません。人にうつる病気ではありません。ご協力ありがとうございます。",
  },
  "zh-Hans": {
    name: "简体中文",
    label: "健康原因",
    headline: "我急需使用洗手间。",
    headline_caregiver: "与我同行的人急需使用洗手间。",
    body: "我患有慢性病，不会传染。我无法等待。谢谢您的帮助。",
    body_caregiver: "这位同行者患有慢性病，不会传染，但无法等待。谢谢您的帮助。",
  },
  "zh-Hant": {
    name: "繁體中文",
    label: "健康因素",
    headline: "我急需使用洗手間。",
    headline_caregiver: "與我同行的人急需使用洗手間。",
    body: "我患有慢性病，不會傳染。我無法等待。謝謝您的幫忙。",
    body_caregiver: "這位同行者患有慢性病，不會傳染，但無法等待。謝謝您的幫忙。",
  },
};
