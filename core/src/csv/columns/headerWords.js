import { createWordMap } from "../cells/text.js";

/** The meaning of each English, German and French header word, in `normalizeText` form. */
export const MEANING_BY_WORD = createWordMap({
  type: "type kind event entry typ art vorgang eintrag evenement operation",
  date: "date dates datum lieferdatum kaufdatum liefertag liefertermin datetime",
  secondaryDate: `day when timestamp tag wann zeitpunkt zeitstempel bestelldatum rechnungsdatum jour
    horodatage horodateur`,
  time: "time zeit uhrzeit heure",
  exact: "exact",
  quantity: `quantity qty menge liefermenge fullmenge nachfullmenge gesamtmenge pelletmenge
    quantite quantites qte`,
  weight: "weight gewicht gesamtgewicht nettogewicht poids",
  count: "count anzahl nombre nb nbre",
  secondaryQuantity: `amount added refill refilled pellets nachgefullt eingefullt nachfullung
    granules ajout ajoute ajoutes remplissage`,
  level: "level reading fullstand fuellstand stand pegel niveau releve",
  hopper: "hopper behalter tremie reservoir",
  after: "after nach danach nachher apres",
  filledToTop: "full top voll plein pleine",
  unit: "unit units uom einheit mengeneinheit unite",
  size: "size grosse groesse taille",
  bagSize: "sackgewicht sackgrosse sackgroesse",
  cost: `cost costs paid spent kosten betrag bezahlt ausgaben cout couts montant paye depense
    depenses`,
  total: `total totals sum summe gesamt gesamtpreis gesamtkosten gesamtbetrag gesamtsumme endpreis
    rechnungsbetrag somme totale`,
  price: "price prices preis kaufpreis pelletpreis bruttopreis nettopreis prix tarif",
  unitPrice: "each unitaire pu einzelpreis stuckpreis stueckpreis",
  per: "/ per pro je par",
  minorUnit: "ct cts cent cents centimes pence rappen",
  currency: "currency wahrung waehrung devise monnaie",
  supplier: `supplier suppliers vendor seller dealer store shop retailer merchant company lieferant
    handler haendler anbieter verkaufer firma fournisseur vendeur magasin revendeur livreur`,
  note: `note notes comment comments remark remarks memo description notiz notizen bemerkung
    bemerkungen kommentar anmerkung anmerkungen beschreibung remarque remarques commentaire
    commentaires observation observations`,

  // The remaining meanings rank or exclude columns that compete for one field.
  delivery: "delivery lieferung livraison",
  purchase: `delivered purchase purchased bought geliefert gekauft einkauf zugang livre livree livres
    achat achats achete achetes`,
  consumption: `used usage burned burnt consumed consumption verbrauch verbraucht consommation
    consomme consommes brules utilises`,
  gross: "gross inc incl including brutto inkl ttc",
  partial: "am pm ex ht",
  derived: `stock storage inventory balance cumulative running ytd average avg rate bestand
    lagerbestand restbestand lager vorrat kumuliert durchschnitt cumul cumule moyenne moyen`,
  remaining: "left remaining rest restant restants restante reste",
  surcharge: `fee fees charge shipping freight transport tax vat deposit discount mwst ust versand
    fracht pauschale pfand rabatt tva frais port remise`,
});

/** Rewrites header phrases whose meaning their separate words do not give. */
export const HEADER_REPLACEMENTS = [
  [/(tonnen|kilo|sack)preis/i, "preis pro $1"],
  [/\w*pauschale|(?:liefer|versand|transport|fracht)kosten/i, "pauschale"],
  [/(cost|price|paid)\W+(?:in )?pounds/i, "$1 £"],
  [/pounds (paid|spent|sterling)/i, "paid £"],
  [/([([/] ?|\b(?:in|pro|je) )to\b(?! \w)/i, "$1tonnen"],
  [/\(livres\)/i, "(lb)"],
  [/(^|\()p\/kg/, "$1pence/kg"],
  [/\bon hand\b/i, "stock"],
  [/\b(?:to date|so far)\b/i, "cumulative"],
];
