"""SRI's payment codes, with the names printed on the RIDE."""

BANK_TRANSFER_CODE = "20"
PAYMENT_METHOD_NAMES = {
    "01": "Sin utilización del sistema financiero",
    "15": "Compensación de deudas",
    "16": "Tarjeta de débito",
    "17": "Dinero electrónico",
    "18": "Tarjeta prepago",
    "19": "Tarjeta de crédito",
    BANK_TRANSFER_CODE: "Otros con utilización del sistema financiero",
    "21": "Endoso de títulos",
}
