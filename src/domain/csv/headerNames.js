const splitNames = (text) => text.split(',').map((name) => name.trim());

const MANUFACTURERS =
  splitNames(`manufacturer, manufacturers, manufacture, mfr, mftr, mfg, mfgr, manf, manuf,
  mf, producer, hersteller, herst, fabricant, fabricante, fab`);

const SHOPS = splitNames(`digikey, dk, mouser, lcsc, jlcpcb, jlc, farnell, newark, element14, tme,
  reichelt, conrad, rs, tayda, arrow`);

const SUPPLIERS = splitNames(`supplier, vendor, distributor, shop, lieferant, lieferanten, händler,
  fournisseur, proveedor`);

const PART_NUMBERS = splitNames(`part number, part no, part nr, part num, pn, teilenummer, teile nr,
  teil nr, numéro de pièce, no de pièce, n de pièce, número de pieza, número de parte, no de pieza,
  n de pieza, no de parte, product number, product no, product code, model number, model no,
  artikelnummer, artikel nr, art nr, art no, article number, article no, numéro d'article,
  code article, code produit, référence produit, número de artículo, código de producto,
  número de referencia, numéro de référence, item number, item no, item code, catalog number, cat no`);

const NUMBER_SUFFIXES = [
  ...PART_NUMBERS,
  ...splitNames(
    'part, number, no, nr, n, nummer, code, código, ref, reference, referencia, symbol, sku',
  ),
];

/**
 * Column names by kind, in English, German, French and Spanish, the preferred name first. Case,
 * accents, spacing and punctuation are ignored, and "#" reads as "no". A pair of lists stands for
 * every name of one followed by a name of the other, in either order.
 */
export const HEADER_NAMES = {
  manufacturerPartNumber: [
    ...splitNames('mpn, mfn, mfpn, htn, original symbol'),
    [MANUFACTURERS, NUMBER_SUFFIXES],
  ],
  partNumber: [
    ...PART_NUMBERS,
    ...splitNames('model, modell, modèle, modelo, typennummer, ipn, internal part number'),
  ],
  sku: [
    ...splitNames(`sku, spn, order code, bestellnummer, bestell nr, best nr, code commande,
      código de pedido, rs stock no, asin`),
    [[...SUPPLIERS, ...SHOPS], NUMBER_SUFFIXES],
    ...SHOPS,
  ],
  // Part numbers in one file, and schematic designators or plain names in another.
  reference: splitNames('reference, referencia, ref, code, código'),
  part: splitNames('part, teil, bauteil, pièce, pieza, parte, component, composant, componente'),
  brand: [
    ...splitNames('brand, brand name, marke, marque, marca'),
    ...MANUFACTURERS,
    [MANUFACTURERS, ['name', 'nom', 'nombre']],
    ...splitNames('make, maker, fabrikat'),
  ],
  category: splitNames(`category name, category, categories, kategorie, catégorie, categoría,
    warengruppe, group, gruppe, groupe, grupo, family, famille, familia, rubrik, class, cat`),
  // The category in a file that names its parts, and otherwise, as in Fritzing's, the name.
  partType: splitNames('part type, component type'),
  description: splitNames(`description, beschreibung, descripción, desc, descr, descriptif,
    part description, product description, item description, artikelbeschreibung,
    produktbeschreibung, kurzbeschreibung, details`),
  name: splitNames(`name, part name, item name, product name, component name, internal part name,
    bezeichnung, artikelbezeichnung, artikelname, produktname, benennung, designation, nom, libellé,
    nom du produit, nombre del producto, designación, denominación, identificación, product title,
    item title, item, product, produkt, produit, producto, artikel, article, artículo, title, titel,
    titre, título, what`),
  // A name in Spanish, and a count in French.
  nameOrCount: splitNames('nombre'),
  value: splitNames('value, val, wert, valeur, valor'),
  unit: splitNames('unit, einheit, unité, unidad'),
  // The value in Altium and JLCPCB files, and a remark elsewhere.
  comment: splitNames('comment'),
  package: splitNames(`package, package type, package case, case, gehäuse, bauform, boîtier,
    encapsulado, paquete, footprint, footprint name, pcb footprint, empreinte, huella`),
  size: splitNames(
    'size, größe, groesse, taille, tamaño, talla, dimensions, maße, abmessungen, medida, medidas',
  ),
  length: splitNames('length, long, länge, laenge, longueur, longitud, largo'),
  color: splitNames(`colour, color, farbe, couleur, coloris, shade, colourway, colorway, farbnummer,
    dmc, dmc no, dmc number, floss no, floss number`),
  detail: splitNames(`type, typ, tipo, art, device, material, matière, matériau, finish, style,
    shape, thread, gewinde, filetage, rosca, head, kopf, diameter, durchmesser, diamètre, diámetro,
    width, breite, largeur, ancho, thickness, gauge, weight, pitch, tolerance, toleranz, tolerancia,
    voltage, spannung, tension, voltaje, power, leistung, rating, resistance, capacitance, inductance,
    specification, specifications, spec, specs, spezifikation, especificación, variant, variation`),
  datasheet: splitNames(`datasheet, datasheets, datasheet url, datasheet link, datenblatt,
    fiche technique, fiche de données, hoja de datos, ficha técnica, hoja técnica`),
  bin: splitNames(`bin, bins, bin number, bin no, bin name, fach, fächer, lagerfach, behälter,
    casier, casiers, bac, bacs, compartimento, gaveta, drawer, schublade, tiroir, cajón, location name,
    location, storage location, stock location, storelocation, storage, stored in, lagerort,
    lagerplatz, standort, emplacement, rangement, ubicación, localización, box, kiste, boîte, caja,
    container, contenedor, tray, shelf, regal, étagère, estante, where, place, ort, platz, lieu,
    lugar, loc`),
  quantity: splitNames(`quantity, qty, qnty, quant, qt, menge, anzahl, anz, stückzahl, stueckzahl,
    quantité, qté, cantidad, cant, ctd, quantity shipped, qty shipped, order qty, order quantity,
    quantity ordered, qty ordered, bestellmenge, liefermenge, on hand, quantity on hand,
    qty on hand, in stock, stock, total stock, stock level, bestand, lagerbestand, en stock,
    existencias, count, pcs, pieces, stück, stk, units, unidades, uds, piezas, amount, ordered,
    how many, have, inventory, skeins, available, total quantity, total qty, quantity total,
    qty total, gesamtmenge, quantité totale, cantidad total`),
  // What a project takes, as opposed to what is on hand.
  requiredQuantity: splitNames(`quantity per board, qty per board, quantity per pcb, qty per pcb,
    quantity per unit, qty per unit`),
  doNotPopulate: splitNames(`dnp, dnf, dni, do not populate, do not place, do not fit,
    nicht bestücken, ne pas placer, no montar`),
  populate: splitNames('populate, populated, fitted, bestückt'),
  designator: splitNames(`designator, designators, references, refs, refdes, reference designator,
    parts, referenz, referenzen, bezeichner, identificador`),
  // Never mapped, but evidence of a header row.
  other: [
    ...SUPPLIERS,
    [[...SUPPLIERS, 'store', 'seller'], ['name']],
    ...splitNames(`id, index, no, pos, line, price, unit price, cost, preis, prix, precio, total,
      notes, note, comments, remarks, notiz, bemerkung, kommentar, remarque, notas, date, datum,
      fecha, link, url, status, customer reference`),
  ],
};

/** Words that give a kind to a longer name, such as "Qty in drawer". The first match wins. */
export const HEADER_KEYWORDS = {
  other: splitNames(`min, minimum, minimale, mínima, max, maximum, moq, mult, reorder, backorder,
    backordered, suggested, spare, pack, reel, price, cost, total, preis, prix, precio, id, date,
    customer`),
  datasheet: splitNames('datasheet, datenblatt'),
  requiredQuantity: splitNames(`needed, need, required, requested, bedarf, benötigt, benötigte,
    nécessaire, requise, necesaria`),
  quantity: splitNames('quantity, qty, menge, anzahl, quantité, qté, cantidad'),
  manufacturerPartNumber: splitNames('mpn'),
  description: splitNames('description, beschreibung, descripción'),
  category: splitNames('category, kategorie, catégorie, categoría'),
  bin: splitNames('bin, drawer, location, box, lagerort, emplacement, ubicación'),
  color: splitNames('colour, color, farbe, couleur'),
  size: splitNames('size, größe, taille, tamaño'),
  length: splitNames('length, länge, longueur, longitud'),
};
