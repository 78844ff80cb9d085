from fastapi import FastAPI

from ghalla.auth.senders import SmtpEmailSender, SmtpSettings
from ghalla.main import create_app
from ghalla.operations.logs import configure_logging, log_request
from ghalla.operations.settings import ProductionSettings
from ghalla.zatca.fatoora import FatooraClient


def create_production_app() -> FastAPI:
    configure_logging()
    settings = ProductionSettings()
    app = create_app(
        settings,
        SmtpEmailSender(SmtpSettings()),
        settings.sms_sender() if settings.sms_sender else None,
        FatooraClient(settings.zatca_environment),
    )
    app.middleware("http")(log_request)
    return app
