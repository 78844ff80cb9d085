"""Signs documents that hold only what the server reads. The app's tests send complete ones."""

import base64
import hashlib
from dataclasses import dataclass, field
from decimal import Decimal
from uuid import uuid4

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from dev.demo.store import DEMO_SETUP
from dev.fake_certificates import DIRECTORY_OIDS, SUBJECT_OIDS, TEMPLATE_OID
from ghalla.clock import SAUDI_TIME_ZONE, get_current_time
from ghalla.money import compute_vat
from ghalla.zatca.models import INITIAL_PREVIOUS_HASH
from ghalla.zatca.verification import NAMESPACES

VAT_NUMBER = DEMO_SETUP.store.vat_number
ROOT_TAG = (
    '<Invoice xmlns="urn:oasis:names:specification:ubl:schema:xsd:Invoice-2" '
    'xmlns:cac="{cac}" xmlns:cbc="{cbc}" xmlns:ext="{ext}">'
).format(**NAMESPACES)


def build_name(oids, values):
    return x509.Name([x509.NameAttribute(*pair) for pair in zip(oids, values, strict=True)])


@dataclass
class Signer:
    key: ec.EllipticCurvePrivateKey = field(
        default_factory=lambda: ec.generate_private_key(ec.SECP256K1())
    )
    certificate: str = ""
    icv: int = 0
    previous_hash: str = INITIAL_PREVIOUS_HASH

    def build_csr(self):
        directory = build_name(DIRECTORY_OIDS, ["1-a|2-b|3-c", VAT_NUMBER, "0100", "a", "Retail"])
        template = x509.UnrecognizedExtension(TEMPLATE_OID, b"\x0c\x15PREZATCA-Code-Signing")
        csr = (
            x509.CertificateSigningRequestBuilder()
            .subject_name(build_name(SUBJECT_OIDS, ["SA", "Olaya", "Al Hasad", "Till"]))
            .add_extension(template, critical=False)
            .add_extension(x509.SubjectAlternativeName([x509.DirectoryName(directory)]), False)
            .sign(self.key, hashes.SHA256())
        )
        return csr.public_bytes(serialization.Encoding.PEM).decode()

    def sign_document(
        self,
        invoice_number,
        total,
        type_code="388",
        issued_at=None,
        street="Olaya",
        original_invoice_number=None,
    ):
        self.icv += 1
        issue_time = (issued_at or get_current_time()).astimezone(SAUDI_TIME_ZONE)
        billing_reference = (
            f"<cac:BillingReference><cac:InvoiceDocumentReference><cbc:ID>{original_invoice_number}"
            "</cbc:ID></cac:InvoiceDocumentReference></cac:BillingReference>"
        )
        body = (
            f"<cbc:ID>{invoice_number}</cbc:ID><cbc:UUID>{uuid4()}</cbc:UUID>"
            f"<cbc:IssueDate>{issue_time:%Y-%m-%d}</cbc:IssueDate>"
            f"<cbc:IssueTime>{issue_time:%H:%M:%S}</cbc:IssueTime>"
            f"<cbc:InvoiceTypeCode>{type_code}</cbc:InvoiceTypeCode>"
            f"{billing_reference if original_invoice_number else ''}"
            f"<cac:AdditionalDocumentReference><cbc:ID>ICV</cbc:ID><cbc:UUID>{self.icv}</cbc:UUID>"
            "</cac:AdditionalDocumentReference>"
            "<cac:AdditionalDocumentReference><cbc:ID>PIH</cbc:ID><cac:Attachment>"
            f"<cbc:EmbeddedDocumentBinaryObject>{self.previous_hash}"
            "</cbc:EmbeddedDocumentBinaryObject></cac:Attachment></cac:AdditionalDocumentReference>"
            f"<cac:AccountingSupplierParty><cbc:StreetName>{street}</cbc:StreetName>"
            f"<cbc:CompanyID>{VAT_NUMBER}</cbc:CompanyID></cac:AccountingSupplierParty>"
            f"<cac:TaxTotal><cbc:TaxAmount>{compute_vat(Decimal(total))}</cbc:TaxAmount>"
            f"</cac:TaxTotal><cac:LegalMonetaryTotal><cbc:TaxInclusiveAmount>{total}"
            "</cbc:TaxInclusiveAmount></cac:LegalMonetaryTotal></Invoice>"
        )
        digest = hashlib.sha256((ROOT_TAG + body).encode()).digest()
        self.previous_hash = base64.b64encode(digest).decode()
        signature = base64.b64encode(self.key.sign(digest, ec.ECDSA(hashes.SHA256()))).decode()
        extension = (
            f'<ext:UBLExtensions><ds:Signature xmlns:ds="{NAMESPACES["ds"]}"><ds:SignedInfo>'
            f"<ds:Reference><ds:DigestValue>{self.previous_hash}</ds:DigestValue></ds:Reference>"
            f"</ds:SignedInfo><ds:SignatureValue>{signature}</ds:SignatureValue><ds:KeyInfo>"
            f"<ds:X509Certificate>{self.certificate}</ds:X509Certificate></ds:KeyInfo>"
            "</ds:Signature></ext:UBLExtensions>"
        )
        return ROOT_TAG + extension + body

    def sign_compliance_documents(self, certificate):
        signer = Signer(self.key, certificate)
        return [signer.sign_document("TEST", "1.15", code) for code in ("388", "381", "383")]
