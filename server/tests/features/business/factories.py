from atajo.models.business import BusinessRequest
from tests.factories import save_row


def create_business_request(session, user, **columns):
    defaults = {
        "country": "EC",
        "message": "Necesitamos factura.",
        "tax_id": "1790011674001",
        "legal_name": "Café Andino Cía. Ltda.",
        "address": "Calle Bolívar 12, Loja",
    }
    return save_row(session, BusinessRequest(user_id=user.id, **defaults | columns))
