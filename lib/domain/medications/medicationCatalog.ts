import type { MedicationClass } from "@/lib/contracts/medication";

export type CatalogEntry = {
  genericName: string;
  /** Brand names, and generic names that other countries use. */
  otherNames: string[];
  class: MedicationClass;
  /** The usual maintenance interval. Absent for a medication that is taken daily. */
  intervalDays?: number;
  isInfusion?: boolean;
};

function createEntry(
  genericName: string,
  medicationClass: MedicationClass,
  otherNames: string,
  details: Pick<CatalogEntry, "intervalDays" | "isInfusion"> = {},
): CatalogEntry {
  return {
    genericName,
    class: medicationClass,
    otherNames: otherNames ? otherNames.split(", ") : [],
    ...details,
  };
}

/** Model-compiled, and not reviewed by a clinician. It holds no doses, by design. */
export const MEDICATION_CATALOG: readonly CatalogEntry[] = [
  createEntry("infliximab", "biologic", "Remicade, Inflectra, Remsima, Renflexis, Avsola, Ixifi", {
    intervalDays: 56,
    isInfusion: true,
  }),
  createEntry("infliximab (subcutaneous)", "biologic", "Zymfentra, Remsima SC", {
    intervalDays: 14,
  }),
  createEntry(
    "adalimumab",
    "biologic",
    "Humira, Amjevita, Amgevita, Cyltezo, Hyrimoz, Hadlima, Hulio, Idacio, Yuflyma, Simlandi, Abrilada",
    { intervalDays: 14 },
  ),
  createEntry("certolizumab pegol", "biologic", "Cimzia", { intervalDays: 28 }),
  createEntry("golimumab", "biologic", "Simponi", { intervalDays: 28 }),
  createEntry("vedolizumab", "biologic", "Entyvio", { intervalDays: 56, isInfusion: true }),
  createEntry("vedolizumab (subcutaneous)", "biologic", "Entyvio Pen", { intervalDays: 14 }),
  createEntry("natalizumab", "biologic", "Tysabri, Tyruko", { intervalDays: 28, isInfusion: true }),
  createEntry(
    "ustekinumab",
    "biologic",
    "Stelara, Wezlana, Steqeyma, Otulfi, Pyzchiva, Selarsdi, Yesintek",
    { intervalDays: 56 },
  ),
  createEntry("risankizumab", "biologic", "Skyrizi", { intervalDays: 56 }),
  createEntry("mirikizumab", "biologic", "Omvoh", { intervalDays: 28 }),
  createEntry("guselkumab", "biologic", "Tremfya", { intervalDays: 56 }),
  createEntry("azathioprine", "immunomodulator", "Imuran, Azasan"),
  createEntry("mercaptopurine", "immunomodulator", "6-MP, Purinethol, Purixan, Xaluprine"),
  createEntry("thioguanine", "immunomodulator", "Tioguanine, Tabloid, Lanvis, Thiosix"),
  createEntry("methotrexate", "immunomodulator", "Trexall, Otrexup, Rasuvo, Metoject", {
    intervalDays: 7,
  }),
  createEntry("tacrolimus", "immunomodulator", "Prograf"),
  createEntry("cyclosporine", "immunomodulator", "Ciclosporin, Neoral, Sandimmune, Gengraf"),
  createEntry("tofacitinib", "immunomodulator", "Xeljanz"),
  createEntry("upadacitinib", "immunomodulator", "Rinvoq"),
  createEntry("filgotinib", "immunomodulator", "Jyseleca"),
  createEntry("ozanimod", "immunomodulator", "Zeposia"),
  createEntry("etrasimod", "immunomodulator", "Velsipity"),
  createEntry("prednisone", "steroid", "Deltasone, Rayos"),
  createEntry("prednisolone", "steroid", "Orapred, Millipred"),
  createEntry("methylprednisolone", "steroid", "Medrol, Solu-Medrol"),
  createEntry("budesonide", "steroid", "Entocort, Budenofalk, Ortikos"),
  createEntry("budesonide MMX", "steroid", "Uceris, Cortiment"),
  createEntry("budesonide (rectal)", "steroid", "Uceris foam, Budenofalk foam"),
  createEntry("hydrocortisone", "steroid", "Cortifoam, Cortenema, Colifoam, Solu-Cortef"),
  createEntry("beclometasone dipropionate", "steroid", "Clipper"),
  createEntry(
    "mesalamine",
    "other",
    "Mesalazine, Asacol, Pentasa, Lialda, Apriso, Delzicol, Octasa, Mezavant, Salofalk",
  ),
  createEntry("mesalamine (rectal)", "other", "Rowasa, Canasa, Pentasa, Salofalk"),
  createEntry("sulfasalazine", "other", "Azulfidine, Salazopyrin"),
  createEntry("balsalazide", "other", "Colazal, Colazide"),
  createEntry("olsalazine", "other", "Dipentum"),
  createEntry("metronidazole", "other", "Flagyl"),
  createEntry("ciprofloxacin", "other", "Cipro"),
  createEntry("rifaximin", "other", "Xifaxan"),
  createEntry("vancomycin", "other", "Vancocin, Firvanq"),
  createEntry("loperamide", "supportive", "Imodium"),
  createEntry("diphenoxylate-atropine", "supportive", "Lomotil"),
  createEntry("cholestyramine", "supportive", "Colestyramine, Questran, Prevalite"),
  createEntry("colesevelam", "supportive", "Welchol, Cholestagel"),
  createEntry("dicyclomine", "supportive", "Dicycloverine, Bentyl"),
  createEntry("hyoscine butylbromide", "supportive", "Buscopan"),
  createEntry("ondansetron", "supportive", "Zofran"),
  createEntry("acetaminophen", "supportive", "Paracetamol, Tylenol, Panadol"),
  createEntry("omeprazole", "supportive", "Prilosec, Losec"),
  createEntry("ferrous sulfate", "supportive", "Feosol"),
  createEntry("ferric maltol", "supportive", "Accrufer, Feraccru"),
  createEntry("ferric carboxymaltose", "supportive", "Injectafer, Ferinject", { isInfusion: true }),
  createEntry("vitamin B12", "supportive", "Cyanocobalamin, Hydroxocobalamin"),
  createEntry("folic acid", "supportive", ""),
  createEntry("vitamin D3", "supportive", "Cholecalciferol"),
  createEntry("calcium carbonate", "supportive", "Caltrate, Calcichew"),
];
